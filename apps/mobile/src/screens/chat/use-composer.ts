import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { MIN_VOICE_MS } from '../../chat/message';
import { useAction } from '../../hooks/use-action';
import { useApp } from '../../hooks/use-app';
import { useCircle } from '../../hooks/use-circle';

/** `held` and `slidAway` have a finger on the button. `handsFree` has buttons to send or delete. */
export type Grip = 'held' | 'slidAway' | 'handsFree';

export interface ComposerState {
  text: string;
  setText(text: string): void;
  /** Set while there is a voice note in the making. */
  grip: Grip | undefined;
  setGrip(grip: Grip): void;
  record(grip: Grip): void;
  letGo(): void;
  deleteNote(): void;
  send(): void;
  error: string | undefined;
  isMicrophoneRefused: boolean;
  dismissRefusal(): void;
}

export function useComposer(): ComposerState {
  const { chat, ports, tasks } = useApp();
  const { recorder } = chat;
  const circleId = useCircle().id;
  const draft = chat.draftOf(circleId);
  const [grip, setGrip] = useState<Grip>();
  const [isMicrophoneRefused, setRefused] = useState(false);
  const { run, error } = useAction((work: () => unknown) => work());

  // A note must not follow its owner into another circle's chat.
  useEffect(() => () => tasks.run(recorder.finish()), [tasks, recorder]);

  async function record(firstGrip: Grip): Promise<void> {
    setGrip(firstGrip);
    ports.haptics.play('tick');
    try {
      setRefused((await recorder.start()) === 'refused');
    } finally {
      if (!recorder.store.getState().isRecording) setGrip(undefined);
    }
  }

  async function endNote(fate: 'send' | 'delete'): Promise<void> {
    setGrip(undefined);
    const note = await recorder.finish();
    if (note && fate === 'send') chat.sendVoice(circleId, note);
  }

  /** A tap, too short to be a note, goes on recording. So no one has to be able to hold. */
  function letGo(): void {
    if (!grip) return;
    setGrip('handsFree');
    if (grip === 'slidAway') void run(() => endNote('delete'));
    else if (recorder.store.getState().durationMs >= MIN_VOICE_MS) void run(() => endNote('send'));
  }

  function sendText(): void {
    chat.sendText(circleId, draft.getState().text);
    draft.setState({ text: '' });
  }

  return {
    text: useStore(draft).text,
    setText: (text) => draft.setState({ text }),
    grip,
    setGrip: (next) => setGrip((current) => current && next),
    record: (firstGrip) => run(() => record(firstGrip)),
    letGo,
    deleteNote: () => run(() => endNote('delete')),
    send: () => run(() => (grip ? endNote('send') : sendText())),
    error,
    isMicrophoneRefused,
    dismissRefusal: () => setRefused(false),
  };
}
