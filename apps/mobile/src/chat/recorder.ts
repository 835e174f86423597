import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Core } from '../core/create-core';
import { takingTurns } from './in-turn';
import { MAX_VOICE_MS } from './message';
import type { Player } from './player';
import { waveformOf } from './waveform';

/** The phone records only into files, so this one is unencrypted while the microphone is on. */
const FILE = 'recording.m4a';

interface Take {
  isRecording: boolean;
  durationMs: number;
  levels: number[];
  /** Once the microphone is off. */
  sound?: Uint8Array;
}

export interface VoiceNote {
  sound: Uint8Array;
  durationMs: number;
  waveform: number[];
}

/** At the time limit, or when interrupted, it stops and keeps the note. It never sends by itself. */
export interface Recorder {
  store: StoreApi<Take>;
  start(): Promise<'recording' | 'refused'>;
  stop(): Promise<void>;
  /** Stops, and hands over the note. */
  finish(): Promise<VoiceNote | undefined>;
}

const NO_TAKE: Take = { isRecording: false, durationMs: 0, levels: [] };

export function createRecorder({ ports, clock, events, tasks }: Core, player: Player): Recorder {
  const { microphone, files, lifecycle } = ports;
  const store = createStore<Take>(() => NO_TAKE);
  const inTurn = takingTurns();
  let startTs = 0;

  function hear(level: number): void {
    const { isRecording, levels } = store.getState();
    if (!isRecording) return;
    const durationMs = Math.min(MAX_VOICE_MS, clock.now() - startTs);
    store.setState({ durationMs, levels: [...levels, level] });
    stopIfOver();
  }

  function stopIfOver(): void {
    const { isRecording, durationMs } = store.getState();
    const isInterrupted =
      lifecycle.visibility() === 'background' || player.store.getState().playback !== undefined;
    if (isRecording && (durationMs >= MAX_VOICE_MS || isInterrupted)) tasks.run(inTurn(stop));
  }

  async function start(): ReturnType<Recorder['start']> {
    await player.stop();
    const outcome = await microphone.start(FILE, hear);
    startTs = clock.now();
    store.setState({ ...NO_TAKE, isRecording: outcome === 'recording' }, true);
    return outcome;
  }

  async function stop(): Promise<void> {
    if (!store.getState().isRecording) return;
    store.setState({ isRecording: false });
    try {
      await microphone.stop();
      store.setState({ sound: await files.read(FILE) });
    } finally {
      await files.remove(FILE);
    }
  }

  async function finish(): Promise<VoiceNote | undefined> {
    await stop();
    const { sound, durationMs, levels } = store.getState();
    store.setState(NO_TAKE, true);
    return sound && { sound, durationMs, waveform: waveformOf(levels) };
  }

  events.on('started', () => tasks.run(inTurn(() => files.remove(FILE))));
  lifecycle.onChange(stopIfOver);
  player.store.subscribe(stopIfOver);

  return {
    store,
    start: () => inTurn(start),
    stop: () => inTurn(stop),
    finish: () => inTurn(finish),
  };
}
