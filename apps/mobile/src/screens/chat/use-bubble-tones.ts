import type { Message } from '../../chat/entry';
import { useCircle } from '../../hooks/use-circle';

const MINE = {
  fill: 'action',
  pressed: 'actionPressed',
  edge: 'action',
  text: 'onAction',
  quiet: 'onAction',
  accent: 'onAction',
} as const;

const THEIRS = {
  fill: 'panel',
  pressed: 'panelPressed',
  edge: 'divider',
  text: 'text',
  quiet: 'secondary',
  accent: 'action',
} as const;

export function useBubbleTones({ senderId }: Message): typeof MINE | typeof THEIRS {
  return senderId === useCircle().myId ? MINE : THEIRS;
}
