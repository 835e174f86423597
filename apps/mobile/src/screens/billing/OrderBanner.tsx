import type { RefusalBody } from '@homeport/shared';
import Hourglass from 'lucide-react-native/icons/hourglass';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import type { OrderStage } from '../../billing/standing';
import { Banner } from '../../components/Banner';
import { useAction } from '../../hooks/use-action';
import { useAnnouncement } from '../../hooks/use-announcement';
import { useApp } from '../../hooks/use-app';
import { useAppStore } from './use-app-store';

interface OrderBannerProps {
  stage: OrderStage;
  refusal?: RefusalBody;
  onMove(): void;
}

function messageOf({ stage, refusal }: OrderBannerProps, storeLabel: string): string {
  if (stage === 'pending') {
    return `Your purchase is waiting for approval in ${storeLabel}. It starts once that is given.`;
  }
  if (!refusal) return "You've paid, and it's not confirmed yet. We'll keep trying.";
  if (refusal.code === 'already_subscribed') {
    return `Someone else subscribed first. Cancel yours in ${storeLabel} and ask for a refund.`;
  }
  return `${refusal.message} Your receipt is saved.`;
}

/** Says what has become of a purchase that has not reached the circle. */
export function OrderBanner(props: OrderBannerProps): ReactNode {
  const { ports, subscriptions } = useApp();
  const { label, manageUrl } = useAppStore();
  const retry = useAction(subscriptions.retry);
  const manage = useAction(() => ports.otherApps.open(manageUrl));
  const message = retry.error ?? manage.error ?? messageOf(props, label);
  useAnnouncement(message);

  function remedy(): { label: string; onPress(): unknown } {
    switch (props.refusal?.code) {
      case 'receipt_in_use':
        return { label: 'Move it', onPress: props.onMove };
      case 'already_subscribed':
        return { label: 'Manage', onPress: manage.run };
      default:
        return { label: retry.isBusy ? 'Checking…' : 'Check now', onPress: retry.run };
    }
  }

  const glyph = props.refusal ? TriangleAlert : Hourglass;
  return <Banner glyph={glyph} message={message} action={remedy()} />;
}
