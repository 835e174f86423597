import { waveformOf } from '../../src/chat/waveform';
import { loudnessAt, sampleSound } from '../samples/sound';
import type { PreviewPhone, PreviewPhones } from './preview-phone';

const NOTE_MS = 6000;

export async function holdDemoChat(
  { Ada, Ben, Cleo }: PreviewPhones,
  circleId: string,
): Promise<void> {
  async function say({ app }: PreviewPhone, text: string): Promise<string> {
    const id = app.chat.sendText(circleId, text);
    await app.tasks.settled();
    return id;
  }

  await say(Cleo, 'Practice runs until 5:30 today');
  const offer = await say(Ben, "I'll get you on my way back from the office.");
  for (const { app } of [Ada, Cleo]) app.chat.react(circleId, offer, '❤️');
  await say(Ada, 'Thanks! Tacos at 6:30');

  const levels = Array.from({ length: NOTE_MS / 100 }, (_, tenth) => loudnessAt(tenth * 100));
  const note = { sound: sampleSound(NOTE_MS), durationMs: NOTE_MS, waveform: waveformOf(levels) };
  Cleo.app.chat.sendVoice(circleId, note);
}
