import type { SearchMatch } from '@homeport/shared';
import Building from 'lucide-react-native/icons/building';
import Fuel from 'lucide-react-native/icons/fuel';
import Hospital from 'lucide-react-native/icons/hospital';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pill from 'lucide-react-native/icons/pill';
import School from 'lucide-react-native/icons/school';
import Shield from 'lucide-react-native/icons/shield';
import type { Glyph } from './Icon';

export const GAZETTEER_GLYPHS: Record<SearchMatch['kind'], Glyph> = {
  town: Building,
  street: MapPin,
  school: School,
  hospital: Hospital,
  pharmacy: Pill,
  fuel: Fuel,
  police: Shield,
};
