import { END_OF_TIME } from '@homeport/shared';
import Pause from 'lucide-react-native/icons/pause';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { nameOf, seatOf, type Circle } from '../../circles/circle';
import { Banner } from '../../components/Banner';
import { useAction } from '../../hooks/use-action';
import { useApp } from '../../hooks/use-app';
import { useNow } from '../../hooks/use-now';
import { formatMoment } from '../../words/format';

/** Says when this phone is sharing more, or less, than usual. */
export function SharingBanners(): ReactNode {
  const { circles, consent, sharing } = useApp();
  const all = useStore(circles.store, (state) => state.circles);
  const { pausedUntil } = useStore(consent.store);
  const now = useNow();
  const until = pausedUntil === END_OF_TIME ? 'you resume' : formatMoment(pausedUntil, now);

  return (
    <>
      {all.map((circle) => (
        <LostBanner key={circle.id} circle={circle} />
      ))}
      {all.some((circle) => !consent.mayShare(circle.id)) && (
        <Banner
          glyph={Pause}
          message={`Your sharing is paused until ${until}.`}
          action={{ label: 'Resume', onPress: sharing.resume }}
        />
      )}
    </>
  );
}

function LostBanner({ circle }: { circle: Circle }): ReactNode {
  const { membership } = useApp();
  const clear = useAction(() => membership.setLost(circle.id, circle.myId, false));
  const lostBy = seatOf(circle, circle.myId)?.lostBy;
  if (!lostBy) return null;

  const message = `${nameOf(circle, lostBy)} marked this phone lost. ${circle.name} can see where it is.`;
  return (
    <Banner
      glyph={Smartphone}
      message={clear.error ? `${message} ${clear.error}` : message}
      action={{ label: 'I have it', onPress: clear.run }}
    />
  );
}
