import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Member } from '../../circles/circle';
import { CircleMap } from '../../components/map/CircleMap';
import { MemberPin } from '../../components/map/MemberPin';
import { usePosition } from '../../hooks/use-position';

export function MemberMap({ member }: { member: Member }): ReactNode {
  const position = usePosition(member.id);
  const frame = useMemo(() => (position ? [position] : []), [position]);
  if (!position) return null;
  return (
    <View style={styles.map}>
      <CircleMap frame={frame} isStill>
        <MemberPin member={member} />
      </CircleMap>
    </View>
  );
}

const styles = StyleSheet.create({ map: { height: 220 } });
