import type { Subscription } from '@homeport/shared';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CreditCard from 'lucide-react-native/icons/credit-card';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { describeStanding, standingOf, type Standing } from '../../billing/standing';
import { nameOf, seatOf } from '../../circles/circle';
import { Row, type RowProps } from '../../components/Row';
import { useCircle } from '../../hooks/use-circle';
import { useNow } from '../../hooks/use-now';
import { describePrice } from './plans';
import { useProducts } from './use-products';

const ROWS: Record<Standing, Omit<RowProps, 'title'>> = {
  renewing: { glyph: CalendarCheck },
  ending: { glyph: CalendarX, detail: "It was canceled and won't renew." },
  grace: {
    glyph: TriangleAlert,
    tone: 'caution',
    detail: "The last payment didn't go through. Everything keeps working until then.",
  },
  ended: { glyph: CalendarX, detail: 'Your members, places and photos all stay.' },
};

/** The date that matters next, and who pays. */
export function StandingRows({ subscription }: { subscription: Subscription }): ReactNode {
  const now = useNow();
  const standing = standingOf(subscription, now);
  return (
    <>
      <Row {...ROWS[standing]} title={describeStanding(subscription, now)} />
      {standing !== 'ended' && <PayerRow {...subscription} />}
    </>
  );
}

function PayerRow({ payerMemberId, productId }: Subscription): ReactNode {
  const circle = useCircle();
  if (payerMemberId === circle.myId) return <MyPaymentRow productId={productId} />;
  const detail = seatOf(circle, payerMemberId)
    ? 'There is nothing for you to pay.'
    : 'They have left this circle, and can cancel or move it at any time.';
  return <Row glyph={CreditCard} title={`${nameOf(circle, payerMemberId)} pays`} detail={detail} />;
}

/** A store can keep its subscribers at an older price, and tells an app only today's. */
function MyPaymentRow({ productId }: { productId: string }): ReactNode {
  const product = useProducts().products?.find(({ id }) => id === productId);
  const detail = product && `Store price: ${describePrice(product)}`;
  return <Row glyph={CreditCard} title="You pay" detail={detail} />;
}
