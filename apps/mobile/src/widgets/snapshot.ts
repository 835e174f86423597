import { MINUTE_MS, sharingStateOf } from '@homeport/shared';
import { isMyPhoneLost, membersOf, type Member } from '../circles/circle';
import { selectedCircle } from '../circles/circle-list';
import type { Core } from '../core/create-core';
import { GREY_AFTER_MS } from '../location/freshness';
import type { WidgetMember, WidgetSnapshot } from '../ports/widgets';
import { MEMBER_COLORS } from '../theme/palettes';
import { initialOf } from '../words/initial';

const BLANK: WidgetSnapshot = { circleName: '', members: [] };

/** Keeps the home screen showing the others in the selected circle. */
export function keepWidgetsFresh(core: Core): void {
  const { ports, events, tasks, circles } = core;
  let shownJson: string | undefined;

  function refresh(): void {
    const snapshot = takeSnapshot(core);
    const json = JSON.stringify(snapshot);
    if (json === shownJson) return;
    shownJson = json;
    tasks.run(ports.widgets.show(snapshot));
  }

  events.on('woke', refresh);
  events.on('moved', refresh);
  circles.store.subscribe(refresh);
}

function takeSnapshot({ clock, circles, positions }: Core): WidgetSnapshot {
  const circle = selectedCircle(circles.store.getState());
  // A lost phone may be in a stranger's hand, and no lock covers the home screen.
  if (!circle || circles.all().some(isMyPhoneLost)) return BLANK;
  return {
    circleName: circle.name,
    members: membersOf(circle)
      .filter((member) => !member.isMe)
      .map((member) =>
        widgetMember(member, positions.latest(circle.id, member.id)?.ts, clock.now()),
      ),
  };
}

function widgetMember(member: Member, pointTs: number | undefined, now: number): WidgetMember {
  const { name, color } = member;
  const face = { name, initial: initialOf(name), color: MEMBER_COLORS[color] };
  const state = sharingStateOf(member, now);
  if (state === 'paused') return { ...face, note: 'Paused' };
  if (state === 'lost') return { ...face, note: 'Phone lost' };
  if (pointTs === undefined) return { ...face, note: 'No location' };
  // To the minute, because iOS rations how often a widget is drawn again.
  const ts = pointTs - (pointTs % MINUTE_MS);
  return { ...face, seen: { ts, staleTs: ts + GREY_AFTER_MS } };
}
