import CreditCard from 'lucide-react-native/icons/credit-card';
import PaletteGlyph from 'lucide-react-native/icons/palette';
import type { ReactNode } from 'react';
import { describeStanding } from '../../billing/standing';
import { Row } from '../../components/Row';
import { useCircle } from '../../hooks/use-circle';
import { useLook } from '../../hooks/use-look';
import { useNow } from '../../hooks/use-now';
import { COLOR_NAMES, MAP_STYLE_NAMES } from './look-names';

interface BillingRowsProps {
  onOpen(page: 'Subscription' | 'CircleLook'): void;
}

/** The ways from Settings to the subscription and to the circle's look. */
export function BillingRows({ onOpen }: BillingRowsProps): ReactNode {
  const { subscription } = useCircle();
  const { color, mapStyle } = useLook();
  const now = useNow();
  return (
    <>
      <Row
        glyph={CreditCard}
        title="Subscription"
        detail={subscription ? describeStanding(subscription, now) : 'One covers the whole circle'}
        onPress={() => onOpen('Subscription')}
      />
      <Row
        glyph={PaletteGlyph}
        title="Color and map"
        detail={`${COLOR_NAMES[color]}, ${MAP_STYLE_NAMES[mapStyle]}`}
        onPress={() => onOpen('CircleLook')}
      />
    </>
  );
}
