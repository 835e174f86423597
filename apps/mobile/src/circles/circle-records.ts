import { Id } from '@homeport/shared';
import { z } from 'zod';
import { recordKind } from '../ws/record-kind';
import { Card } from './circle';
import { Name } from './profile';
import { Rotation } from './rotation';

export const CARD_RECORD = recordKind('card', Card.extend({ isJoining: z.boolean() }));
export const ROTATION_RECORD = recordKind('rotation', Rotation);
export const NAME_RECORD = recordKind('settings', z.object({ name: Name }));
export const LOST_RECORD = recordKind('lost', z.object({ memberId: Id, isLost: z.boolean() }));
