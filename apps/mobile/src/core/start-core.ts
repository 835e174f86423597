import type { Core } from './create-core';

/** Does whatever is due, and resolves once the phone may sleep again. */
export function wake({ events, tasks }: Core): Promise<void> {
  events.emit('woke');
  return tasks.settled();
}

/** Sets the app going, once every feature is listening. */
export function startCore(core: Core): void {
  const { ports, events, deadlines, circles, link } = core;

  function connectIfInACircle(): void {
    if (circles.all().length > 0) link.open();
    else link.close();
  }

  circles.store.subscribe((state, before) => {
    if (state.circles.length !== before.circles.length) connectIfInACircle();
  });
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
