import { MINUTE_MS, type LatLon } from '@homeport/shared';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AddressSearch } from '../../components/AddressSearch';
import { ErrorText } from '../../components/ErrorText';
import { IconButton } from '../../components/IconButton';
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
import { SPACE } from '../../theme/tokens';
import type { FieldsProps } from './fields-props';
import { RadiusSlider } from './RadiusSlider';

const HERE_FOR_MS = 5 * MINUTE_MS;

/** Where a place is and how far it reaches. */
export function PinFields({ form, errors, onChange }: FieldsProps): ReactNode {
  const { clock, tracker, positions } = useApp();
  const { pin, radiusM, name } = form;
  const circleId = useCircle().id;
  const [start] = useState(() => pin ?? tracker.lastFix() ?? positions.everyone(circleId)[0]);
  const [frame, setFrame] = useState(() => (start ? edgesOf({ ...start, radiusM }) : []));
  const address = useLabel(pin);

  function goTo({ lat, lon }: LatLon): void {
    onChange({ pin: { lat, lon } });
    setFrame(edgesOf({ lat, lon, radiusM }));
  }

  function resize(metres: number): void {
    if (metres === radiusM) return;
    onChange({ radiusM: metres });
    if (pin) setFrame(edgesOf({ ...pin, radiusM: metres }));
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
          {pin && <PlaceDisc place={{ ...pin, radiusM, name: name.trim() }} />}
        </CircleMap>
        <View style={styles.locate}>
          <IconButton glyph={LocateFixed} label="Use my location" isFloating onPress={locate.run} />
        </View>
      </View>
      <Inset>
        <ErrorText message={locate.error ?? errors.pin} />
        {!errors.pin && (
          <Text variant="detail" tone="secondary">
            {locate.isBusy ? 'Finding you…' : hint}
          </Text>
        )}
        <RadiusSlider radiusM={radiusM} onChange={resize} />
      </Inset>
    </>
  );
}

const styles = StyleSheet.create({
  map: { height: 240 },
  locate: { position: 'absolute', top: SPACE.sm, right: SPACE.sm },
});
