import type { Core } from './create-core';

/** Does whatever is due, and resolves once the phone may sleep again. */
export function wake({ events, tasks }: Core): Promise<void> {
  events.emit('woke');
  return tasks.settled();
}

/** Sets the app going, once every feature is listening. */
export function startCore(core: Core): void {
  const { ports, events, deadlines, standby, circles, link } = core;

  function connectIfInACircle(): void {
    const isWanted = circles.all().length > 0 && !standby.getState().isOn;
    ports.lifecycle.keepRunning(isWanted);
    if (isWanted) link.open();
    else link.close();
  }

  circles.store.subscribe((state, before) => {
    if (state.circles.length !== before.circles.length) connectIfInACircle();
  });
  standby.subscribe(connectIfInACircle);
  events.on('woke', deadlines.check);
  events.on('woke', connectIfInACircle);

  ports.locator.onWake(() => wake(core));
  ports.lifecycle.onChange((visibility) => {
    if (visibility !== 'active') return;
    events.emit('woke');
    events.emit('opened');
  });

  events.emit('started');
  events.emit('woke');
  if (ports.lifecycle.visibility() === 'active') events.emit('opened');
}
