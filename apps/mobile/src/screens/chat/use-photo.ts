import type { MediaRef } from '@homeport/crypto';
import { useEffect, useState } from 'react';
import { photoUri } from '../../chat/photo';
import { isExpected } from '../../core/errors';
import { useApp } from '../../hooks/use-app';
import { useCircle } from '../../hooks/use-circle';

type Photo = { status: 'loading' | 'failed' } | { status: 'ready'; uri: string };

const LOADING: Photo = { status: 'loading' };

/** Fetches and opens a photo. One that failed is tried again once the phone is back online. */
export function usePhoto(ref: MediaRef): Photo & { retry(): void } {
  const { chat, link, ports } = useApp();
  const circleId = useCircle().id;
  const [photo, setPhoto] = useState(LOADING);
  const { id, key, hash } = ref;

  useEffect(() => {
    if (photo.status === 'failed') return link.events.on('connected', () => setPhoto(LOADING));
    if (photo.status === 'loading') void load();
    return undefined;

    async function load(): Promise<void> {
      try {
        const file = await chat.media.open(circleId, { id, key, hash });
        setPhoto({ status: 'ready', uri: photoUri(file) });
      } catch (error) {
        if (!isExpected(error)) ports.reportError(error);
        setPhoto({ status: 'failed' });
      }
    }
  }, [photo.status, chat, link, ports, circleId, id, key, hash]);

  return { ...photo, retry: () => setPhoto(LOADING) };
}
