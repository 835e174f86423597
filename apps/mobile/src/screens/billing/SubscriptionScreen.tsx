import { tierOf } from '@homeport/shared';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useStore } from 'zustand';
import { stageOf } from '../../billing/standing';
import { Screen } from '../../components/Screen';
import { useApp } from '../../hooks/use-app';
import { useCircle } from '../../hooks/use-circle';
import { useNow } from '../../hooks/use-now';
import { Included } from './Included';
import { MoveSheet } from './MoveSheet';
import { Offer } from './Offer';
import { OrderBanner } from './OrderBanner';
import { Pitch } from './Pitch';
import { SmallPrint } from './SmallPrint';
import { StandingRows } from './StandingRows';
import { ManageRow, RestoreRow } from './StoreRows';
import { useMoveQuestion } from './use-move-question';

interface SubscriptionScreenProps {
  onBack(): void;
  onPrivacy(): void;
}

export function SubscriptionScreen({ onBack, onPrivacy }: SubscriptionScreenProps): ReactNode {
  const { subscriptions } = useApp();
  const circle = useCircle();
  const now = useNow();
  const move = useMoveQuestion();
  const { order } = useStore(subscriptions.store);
  const { id, name, subscription, myId } = circle;

  const stage = stageOf(order, circle, now);
  const isCovered = tierOf(subscription, now) === 'pro';
  const isPayer = subscription?.payerMemberId === myId;
  const offer = !isCovered && stage !== 'confirming' && (
    <Offer onBuy={(productId) => move.askIfInUse(subscriptions.buy(id, productId))} />
  );

  return (
    <Screen title="Subscription" status={name} onBack={onBack} footer={offer} isFixed>
      {stage && <OrderBanner stage={stage} refusal={order?.refusal} onMove={move.ask} />}
      {/* News of a purchase starts the page again from its top. */}
      <ScrollView key={`${stage}/${isCovered}`}>
        <Pitch isCovered={isCovered} />
        {subscription && <StandingRows subscription={subscription} />}
        {isPayer && <ManageRow />}
        <Included isCovered={isCovered} />
        <RestoreRow onRestore={() => move.askIfInUse(subscriptions.restore(id))} />
        {!isPayer && <ManageRow />}
        <SmallPrint onPrivacy={onPrivacy} />
      </ScrollView>
      {move.isAsking && <MoveSheet onClose={move.close} />}
    </Screen>
  );
}
