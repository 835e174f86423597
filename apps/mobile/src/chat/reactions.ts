/** Each member's emoji on one message. */
export type Reactions = Record<string, string>;

export interface Tally {
  emoji: string;
  memberIds: string[];
}

export function withReaction(
  reactions: Reactions | undefined,
  memberId: string,
  emoji: string | null,
): Reactions {
  const { [memberId]: replaced, ...others } = reactions ?? {};
  return emoji ? { ...others, [memberId]: emoji } : others;
}

export function tally(reactions: Reactions | undefined): Tally[] {
  const byEmoji = new Map<string, string[]>();
  for (const [memberId, emoji] of Object.entries(reactions ?? {})) {
    byEmoji.set(emoji, [...(byEmoji.get(emoji) ?? []), memberId]);
  }
  return [...byEmoji].map(([emoji, memberIds]) => ({ emoji, memberIds }));
}
