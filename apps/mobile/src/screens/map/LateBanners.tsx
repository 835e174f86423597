import { HOUR_MS } from '@homeport/shared';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { memberOf } from '../../circles/circle';
import { Banner } from '../../components/Banner';
import { useApp } from '../../hooks/use-app';
import { useCircle } from '../../hooks/use-circle';
import { useNow } from '../../hooks/use-now';
import { usePlaces } from '../../hooks/use-places';
import { lateWords } from '../../places/late-words';

/** Someone who stays home sick never arrives. */
const SHOWN_FOR_MS = 3 * HOUR_MS;

/** Who is overdue, which a notification says only until it is swiped away. */
export function LateBanners({ onMember }: { onMember(memberId: string): void }): ReactNode {
  const circle = useCircle();
  const { lates } = useStore(useApp().lateList.storeOf(circle.id));
  const places = usePlaces();
  const now = useNow();

  return lates
    .filter(({ isOpen, dueTs }) => isOpen && now - dueTs < SHOWN_FOR_MS)
    .map(({ placeId, memberId, dueTs }) => {
      const member = memberOf(circle, memberId);
      const place = places.find(({ id }) => id === placeId);
      if (!member || !place) return null;

      const who = member.isMe ? 'You' : member.name;
      const words = lateWords({ who, where: place.name, dueTs }, { kind: 'missing', ts: dueTs });
      return (
        <Banner
          key={`${placeId}/${dueTs}`}
          glyph={AlarmClock}
          message={`${words.title}. ${words.body}.`}
          action={member.isMe ? undefined : { label: 'View', onPress: () => onMember(memberId) }}
        />
      );
    });
}
