import type { ReactNode } from 'react';
import type { FeedItem } from '../../chat/feed';
import { FailedSheet } from './FailedSheet';
import { PhotoViewer } from './PhotoViewer';
import { ReactionSheet } from './ReactionSheet';

export type Overlay =
  { kind: 'options'; messageId: string } | { kind: 'photo'; messageId: string; uri: string };

interface MessageOverlayProps {
  overlay: Overlay;
  items: FeedItem[];
  onClose(): void;
}

/** What a message opens. It lives outside the list, which drops rows as new ones push them away. */
export function MessageOverlay({ overlay, items, onClose }: MessageOverlayProps): ReactNode {
  const item = items.find(({ id }) => id === overlay.messageId);
  if (item?.kind !== 'message') return null;
  if (overlay.kind === 'photo') {
    return <PhotoViewer message={item.message} uri={overlay.uri} onClose={onClose} />;
  }
  if (item.delivery === 'failed') return <FailedSheet item={item} onClose={onClose} />;
  return <ReactionSheet item={item} onClose={onClose} />;
}
