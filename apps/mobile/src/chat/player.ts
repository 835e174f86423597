import type { MediaRef } from '@homeport/crypto';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Core } from '../core/create-core';
import { takingTurns } from './in-turn';
import type { Media } from './media';

/** The phone plays only files, so this one is unencrypted for as long as the note is open. */
const FILE = 'playing.m4a';

interface Playback {
  mediaId: string;
  status: 'loading' | 'playing' | 'paused';
  positionMs: number;
}

/** Plays one voice note at a time. */
export interface Player {
  store: StoreApi<{ playback?: Playback }>;
  /** Plays the note, pauses it or goes on with it. */
  toggle(circleId: string, ref: MediaRef): Promise<void>;
  stop(): Promise<void>;
}

export function createPlayer({ ports, events, tasks }: Core, media: Media): Player {
  const { speaker, files, lifecycle } = ports;
  const store = createStore<{ playback?: Playback }>(() => ({}));
  const inTurn = takingTurns();

  function playbackOf({ id }: MediaRef): Playback | undefined {
    const { playback } = store.getState();
    return playback?.mediaId === id ? playback : undefined;
  }

  function update(ref: MediaRef, change: Partial<Playback>): void {
    const playback = playbackOf(ref);
    if (playback) store.setState({ playback: { ...playback, ...change } });
  }

  async function stop(): Promise<void> {
    if (!store.getState().playback) return;
    store.setState({ playback: undefined });
    await inTurn(() => speaker.stop().finally(() => files.remove(FILE)));
  }

  async function sound(ref: MediaRef, note: Uint8Array): Promise<void> {
    // It may have been stopped, or another note started, while it was being fetched.
    if (playbackOf(ref)?.status !== 'loading') return;
    await files.write(FILE, note);
    await speaker.play(
      FILE,
      (positionMs) => update(ref, { positionMs }),
      () => tasks.run(stop()),
    );
    update(ref, { status: 'playing' });
  }

  async function play(circleId: string, ref: MediaRef): Promise<void> {
    tasks.run(stop());
    store.setState({ playback: { mediaId: ref.id, status: 'loading', positionMs: 0 } });
    try {
      const note = await media.open(circleId, ref);
      await inTurn(() => sound(ref, note));
    } catch (error) {
      if (playbackOf(ref)) await stop();
      throw error;
    }
  }

  events.on('started', () => tasks.run(inTurn(() => files.remove(FILE))));
  lifecycle.onChange((visibility) => {
    if (visibility === 'background') tasks.run(stop());
  });

  return {
    store,
    stop,

    toggle(circleId, ref) {
      switch (playbackOf(ref)?.status) {
        case undefined:
          return play(circleId, ref);
        case 'loading':
          return stop();
        case 'playing':
          update(ref, { status: 'paused' });
          return inTurn(() => speaker.pause());
        case 'paused':
          update(ref, { status: 'playing' });
          return inTurn(() => speaker.resume());
      }
    },
  };
}
