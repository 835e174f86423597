import type { Views } from '../../../src/ports/views';
import { Scanner } from './Scanner';
import { TOWN_MAP } from './town-map';

export const STAND_IN_VIEWS: Views = { map: TOWN_MAP, Scanner };
