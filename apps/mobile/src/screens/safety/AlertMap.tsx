import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Member } from '../../circles/circle';
import { ALERT_GLYPHS } from '../../components/AlertBadge';
import { Icon } from '../../components/Icon';
import { CircleMap } from '../../components/map/CircleMap';
import { Pin } from '../../components/map/Pin';
import { useViews } from '../../hooks/use-app';
import type { Alert } from '../../safety/alert';
import type { AlertLocation } from '../../safety/alert-record';
import { ALARM_FILL } from '../../theme/palettes';

const SIDE = 44;

interface AlertMapProps {
  alert: Alert;
  member: Member | undefined;
  location: AlertLocation;
}

/** Follows the member's pin, or marks the alert's own location if no point has come since. */
export function AlertMap({ alert, member, location }: AlertMapProps): ReactNode {
  const { Marker, Disc } = useViews().map;
  const frame = useMemo(() => [location], [location]);

  return (
    <View style={styles.map}>
      <CircleMap frame={frame} isStill>
        {member && location !== alert.location ? (
          <Pin members={[member]} />
        ) : (
          <>
            <Disc centre={location} radiusM={location.accuracyM} color={ALARM_FILL.fill} />
            <Marker
              at={location}
              width={SIDE}
              height={SIDE}
              anchor={{ x: SIDE / 2, y: SIDE / 2 }}
              label="Where the alert came from"
              drawingKey={alert.kind}
            >
              <View style={styles.spot}>
                <Icon glyph={ALERT_GLYPHS[alert.kind]} color={ALARM_FILL.text} />
              </View>
            </Marker>
          </>
        )}
      </CircleMap>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { height: 220 },
  spot: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: SIDE / 2,
    borderWidth: 2,
    borderColor: ALARM_FILL.text,
    backgroundColor: ALARM_FILL.fill,
  },
});
