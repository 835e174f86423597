import { DAY_MS } from '@homeport/shared';
import { createChatHistory } from '../../chat/history';
import { createStores } from '../../store/stores';
import { isOpen } from '../../safety/alert';
import { PAUSED_ACCURACY_M } from './doings';

/** Says what is lost, doubled, stuck or leaked in one circle. An empty list is a pass. */
export function audit({ phones, ledger, startTs }) {
  const holdings = phones.map((phone) => holdingsOf(phone, startTs));
  return phones.flatMap((phone, index) =>
    [
      ...Object.keys(ledger).flatMap((kind) => miscounts(kind, holdings[index], ledger)),
      ...differences(holdings[index], holdings[0]),
      ...leftovers(phone, holdings[index]),
    ].map((finding) => `phone ${index + 1}: ${finding}`),
  );
}

function holdingsOf({ app, ports, circle }, startTs) {
  const chat = createChatHistory(createStores(ports.storage));
  const entries = chat.read(circle.id, 0, chat.count(circle.id));
  const messages = idsOf(entries.filter(({ kind }) => kind === 'message'));
  const points = circle.seats.flatMap(({ id }) =>
    app.positions.history.read(circle.id, id, startTs - DAY_MS, ports.clock.now() + DAY_MS),
  );
  const reactionsTo = (id) =>
    Object.keys(chat.reactionsTo(circle.id, id) ?? {}).map((memberId) => `${id} by ${memberId}`);

  return {
    messages,
    reactions: messages.flatMap(reactionsTo),
    alerts: idsOf(entries.filter(({ isAlert }) => isAlert)).sort(),
    points: idsOf(points).sort(),
    pausedPoints: idsOf(points.filter(({ accuracyM }) => accuracyM === PAUSED_ACCURACY_M)),
    pins: circle.seats.map(({ id }) => app.positions.latest(circle.id, id)?.id),
    keys: [...app.keyring.keysOf(circle.id)].sort(([a], [b]) => a - b),
  };
}

const idsOf = (things) => things.map(({ id }) => id);

function miscounts(kind, holdings, ledger) {
  const held = new Set(holdings[kind]);
  return counted({
    [`${kind} lost`]: ledger[kind].filter((id) => !held.has(id)).length,
    [`${kind} doubled`]: holdings[kind].length - held.size,
  });
}

function differences(holdings, first) {
  return Object.keys(holdings)
    .filter((kind) => String(holdings[kind]) !== String(first[kind]))
    .map((kind) => `${kind} differ from phone 1's`);
}

function leftovers({ app, circle, errors }, { pausedPoints }) {
  const { items: acknowledged } = app.chat.outgoing.acknowledgedOf(circle.id).getState();
  return [
    ...counted({
      'items stuck': app.outbox.store.getState().items.length + acknowledged.length,
      'alerts left open': app.safety.alerts.list.all().filter(isOpen).length,
      'points taken during a pause': pausedPoints.length,
    }),
    ...new Set(errors.map((error) => error.stack)),
  ];
}

function counted(counts) {
  return Object.entries(counts).flatMap(([what, count]) => (count > 0 ? `${count} ${what}` : []));
}
