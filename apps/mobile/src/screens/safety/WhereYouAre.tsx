import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Text } from '../../components/Text';
import { useApp } from '../../hooks/use-app';
import { useLabel } from '../../hooks/use-label';
import { useNow } from '../../hooks/use-now';
import type { Alert } from '../../safety/alert';
import { coordinatesOf, locationLine } from '../../safety/alert-words';

/** The first thing that a dispatcher asks. */
export function WhereYouAre({ alert: { circleId, memberId } }: { alert: Alert }): ReactNode {
  const position = useStore(useApp().positions.storeOf(circleId), (pins) => pins[memberId]);
  const address = useLabel(position);
  const now = useNow();
  if (!position) return null;

  return (
    <View accessible>
      <Text variant="capitals" tone="secondary">
        Where you are
      </Text>
      {address !== undefined && <Text variant="strong">{address}</Text>}
      <Text variant="detail">
        {coordinatesOf(position)} · {locationLine(position, now)}
      </Text>
    </View>
  );
}
