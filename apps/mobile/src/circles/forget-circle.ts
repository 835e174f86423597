import type { Base } from '../core/base';
import type { CircleList } from './circle-list';
import type { Keyring } from './keyring';

type ForgetParts = Base & { circles: CircleList; keyring: Keyring };

export async function forgetCircle(parts: ForgetParts, circleId: string): Promise<void> {
  parts.stores.atomically(() => {
    parts.circles.drop(circleId);
    parts.events.emit('circleForgotten', circleId);
    parts.stores.eraseCircle(circleId);
  });
  await parts.keyring.forget(circleId);
}

/** Tells this phone's owner that they are out of the circle, and forgets it. */
export async function acceptRemoval(parts: ForgetParts, circleId: string): Promise<void> {
  const circle = parts.circles.find(circleId);
  if (!circle) return;
  parts.circles.store.setState({ removedFrom: circle.name });
  await forgetCircle(parts, circleId);
  await parts.ports.notifier.show({
    id: `removed/${circleId}`,
    channel: 'circle',
    title: `You are no longer in ${circle.name}`,
    body: 'Its members cannot see where you are.',
    destination: { screen: 'Map' },
  });
}
