import { formatClock } from '../words/format';

/** What is known of an arrival whose late alert has gone out. */
export interface Outcome {
  kind: 'missing' | 'arrived' | 'lastSeenThere';
  ts: number;
}

export function lateWords(
  { who, where, dueTs }: { who: string; where: string; dueTs: number },
  { kind, ts }: Outcome,
): { title: string; body: string } {
  const [due, time] = [formatClock(dueTs), formatClock(ts)];
  switch (kind) {
    case 'missing':
      return { title: `${who} may be late for ${where}`, body: `No arrival seen by ${due}` };
    case 'lastSeenThere':
      return {
        title: `${who} should be at ${where} already`,
        body: `Last seen there at ${time}, due by ${due}.`,
      };
    case 'arrived':
      return {
        title: `${who} arrived at ${where}`,
        body:
          ts <= dueTs ? `On time, at ${time}. The news was delayed.` : `At ${time}, due by ${due}.`,
      };
  }
}
