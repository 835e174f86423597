import CarFront from 'lucide-react-native/icons/car-front';
import Footprints from 'lucide-react-native/icons/footprints';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import Route from 'lucide-react-native/icons/route';
import type { Glyph } from '../../components/Icon';
import type { RequestKind } from '../../requests/request-records';

export const KIND_GLYPHS: Record<RequestKind, Glyph> = {
  pickup: CarFront,
  onmyway: Route,
  walk: Footprints,
  checkin: MessageCircleQuestionMark,
  checkin_all: MessageCircleQuestionMark,
  checked_in: MapPinCheck,
};
