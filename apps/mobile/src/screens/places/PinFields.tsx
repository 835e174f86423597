import { MINUTE_MS, type LatLon } from '@homeport/shared';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AddressSearch } from '../../components/AddressSearch';
import { Button } from '../../components/Button';
import { ErrorText } from '../../components/ErrorText';
import { Inset } from '../../components/Inset';
import { CircleMap } from '../../components/map/CircleMap';
import { PlaceDisc } from '../../components/map/PlaceDisc';
import { edgesOf } from '../../components/map/use-frame';
import { Text } from '../../components/Text';
import { UserError } from '../../core/errors';
import { useAction } from '../../hooks/use-action';
import { useApp } from '../../hooks/use-app';
import { useCircle } from '../../hooks/use-circle';
import { useLabel } from '../../hooks/use-label';
import { usePalette } from '../../theme/palette-context';
import { RADIUS, SPACE } from '../../theme/tokens';
import type { FieldsProps } from './fields-props';
import { RadiusSlider } from './RadiusSlider';

const HERE_FOR_MS = 5 * MINUTE_MS;
const ZOOM_STEP_M = 175;

/** The map zooms in steps, so that the disc is seen to grow in between. */
function frameAround(centre: LatLon, radiusM: number): LatLon[] {
  return edgesOf({ ...centre, radiusM: Math.ceil(radiusM / ZOOM_STEP_M) * ZOOM_STEP_M });
}

/** Where a place is and how far it reaches. */
export function PinFields({ form, errors, onChange }: FieldsProps): ReactNode {
  const { clock, tracker, positions } = useApp();
  const { pin, radiusM } = form;
  const circleId = useCircle().id;
  const [start] = useState(() => pin ?? tracker.lastFix() ?? positions.everyone(circleId)[0]);
  const [frame, setFrame] = useState(() => (start ? frameAround(start, radiusM) : []));
  const backgroundColor = usePalette().panel;
  const address = useLabel(pin);

  function goTo({ lat, lon }: LatLon): void {
    onChange({ pin: { lat, lon } });
    setFrame(frameAround({ lat, lon }, radiusM));
  }

  function resize(metres: number): void {
    if (metres === radiusM) return;
    onChange({ radiusM: metres });
    if (pin) setFrame(frameAround(pin, metres));
  }

  const locate = useAction(async () => {
    await tracker.locate();
    const fix = tracker.lastFix();
    if (!fix || clock.now() - fix.ts > HERE_FOR_MS) {
      throw new UserError(
        "We can't tell where you are. Check that location is on, or tap the map.",
      );
    }
    goTo(fix);
  });

  const hint = [address, `Tap the map to ${pin ? 'move the' : 'drop a'} pin`]
    .filter(Boolean)
    .join(' · ');
  return (
    <>
      <AddressSearch near={start} onChoose={goTo} />
      <View style={styles.map}>
        <CircleMap frame={frame} onPress={(at) => onChange({ pin: at })}>
          {pin && <PlaceDisc place={{ ...pin, radiusM }} />}
        </CircleMap>
        <View style={[styles.locate, { backgroundColor }]}>
          <Button
            label="Use my location"
            glyph={LocateFixed}
            variant="outline"
            isBusy={locate.isBusy}
            onPress={locate.run}
          />
        </View>
      </View>
      <Inset>
        <ErrorText message={locate.error ?? errors.pin} />
        {!errors.pin && (
          <Text variant="detail" tone="secondary">
            {hint}
          </Text>
        )}
        <RadiusSlider radiusM={radiusM} onChange={resize} />
      </Inset>
    </>
  );
}

const styles = StyleSheet.create({
  map: { height: 240 },
  locate: { position: 'absolute', top: SPACE.sm, right: SPACE.sm, borderRadius: RADIUS.control },
});
