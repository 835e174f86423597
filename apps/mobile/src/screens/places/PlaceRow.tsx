import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';
import type { Member } from '../../circles/circle';
import { Avatar } from '../../components/Avatar';
import { Row } from '../../components/Row';
import { useApp } from '../../hooks/use-app';
import { useCircle, useLimits, useMembers } from '../../hooks/use-circle';
import type { Place } from '../../places/place';
import { formatDueTime, whoIsHereLine } from '../../places/place-words';
import { SPACE } from '../../theme/tokens';

const MAX_AVATARS = 3;

function useVisitors(placeId: string): Member[] {
  const { visits, positions, consent } = useApp();
  const circleId = useCircle().id;
  const members = useMembers();
  const isHere = ({ id }: Member): boolean => visits.stayOf(circleId, id)?.placeId === placeId;
  useStore(consent.store);
  useStore(visits.storeOf(circleId));
  return useStore(
    positions.storeOf(circleId),
    useShallow(() => members.filter(isHere)),
  );
}

function useDueLine({ arriveBy }: Place): string | undefined {
  const awaited = useMembers().find(({ id }) => id === arriveBy?.memberId);
  if (!useLimits().arriveBy || !arriveBy || !awaited) return undefined;
  return `${awaited.isMe ? 'You are' : `${awaited.name} is`} due by ${formatDueTime(arriveBy)}`;
}

export function PlaceRow({ place, onPress }: { place: Place; onPress(): void }): ReactNode {
  const visitors = useVisitors(place.id);
  const lines = [whoIsHereLine(visitors), useDueLine(place), place.note && `“${place.note}”`];
  const avatars = (
    <View style={styles.avatars}>
      {visitors.slice(0, MAX_AVATARS).map((member) => (
        <Avatar key={member.id} person={member} size="small" />
      ))}
    </View>
  );

  return (
    <Row
      glyph={MapPin}
      title={place.name}
      detail={lines.filter(Boolean).join('\n')}
      trailing={visitors.length > 0 ? avatars : undefined}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({ avatars: { flexDirection: 'row', gap: SPACE.xs } });
