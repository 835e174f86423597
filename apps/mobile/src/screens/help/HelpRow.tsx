import Ambulance from 'lucide-react-native/icons/ambulance';
import Ban from 'lucide-react-native/icons/ban';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { ReachButtons } from '../../components/ReachButtons';
import { Text } from '../../components/Text';
import type { NearbyPlace } from '../../gazetteer/help-near';
import { HELP_WORDS } from '../../gazetteer/help-words';
import { usePalette } from '../../theme/palette-context';
import { SPACE } from '../../theme/tokens';
import { formatDistance } from '../../words/format';

export function HelpRow({ place }: { place: NearbyPlace }): ReactNode {
  const borderColor = usePalette().divider;
  return (
    <View style={[styles.row, { borderColor }]}>
      <View style={styles.heading}>
        <View style={styles.lines}>
          <Text role="heading" variant="strong">
            {place.name ?? HELP_WORDS[place.kind].one}
          </Text>
          {place.address !== undefined && (
            <Text variant="detail" tone="secondary">
              {place.address}
            </Text>
          )}
        </View>
        <Text variant="strong">{formatDistance(place.distanceM)}</Text>
      </View>
      {place.kind === 'hospital' && <HospitalBadges place={place} />}
      <ReachButtons phone={place.phone} at={place} />
    </View>
  );
}

function HospitalBadges({ place }: { place: NearbyPlace }): ReactNode {
  const { hasEmergencyRoom, specialty } = place;
  return (
    <View style={styles.badges}>
      {specialty !== undefined && <Badge label={specialty} glyph={Info} tone="caution" />}
      {hasEmergencyRoom && <Badge label="Emergency room" glyph={Ambulance} tone="alarm" />}
      {hasEmergencyRoom === false && <Badge label="No emergency room" glyph={Ban} tone="caution" />}
      {hasEmergencyRoom === undefined && (
        <Badge label="Emergency room unknown" glyph={Info} tone="secondary" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderBottomWidth: 1,
  },
  heading: { flexDirection: 'row', gap: SPACE.md },
  lines: { flex: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs },
});
