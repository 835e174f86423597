import { useState, type ReactNode } from 'react';
import { CircleColor, MapStyle, type Look } from '../../billing/circle-look';
import { Button } from '../../components/Button';
import { ErrorText } from '../../components/ErrorText';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useAction } from '../../hooks/use-action';
import { useApp } from '../../hooks/use-app';
import { useCircle, useLimits } from '../../hooks/use-circle';
import { useLook } from '../../hooks/use-look';
import { paletteOf } from '../../theme/circle-colors';
import { PaletteContext, usePalette } from '../../theme/palette-context';
import { COLOR_NAMES, MAP_STYLE_NAMES } from './look-names';
import { MapPreview } from './MapPreview';
import { ColorSwatch, MapSwatch } from './Swatches';
import { TilePicker } from './TilePicker';

interface CircleLookScreenProps {
  onBack(): void;
  onSubscription(): void;
}

/** The whole screen wears the look being tried, with or without a subscription. */
export function CircleLookScreen({ onBack, onSubscription }: CircleLookScreenProps): ReactNode {
  const { looks } = useApp();
  const circle = useCircle();
  const isUnlocked = useLimits().customLook;
  const [changes, setChanges] = useState<Partial<Look>>({});
  const look = { ...useLook(), ...changes };
  const save = useAction(() => {
    looks.choose(circle.id, look);
    onBack();
  });

  const footer = (
    <>
      <Text variant="detail" tone="secondary" isCentred>
        {isUnlocked
          ? 'Everyone in this circle will see it.'
          : 'Try any look. Keeping one takes a subscription.'}
      </Text>
      <ErrorText message={save.error} />
      {isUnlocked ? (
        <Button label="Save" onPress={save.run} />
      ) : (
        <Button label="See subscription" onPress={onSubscription} />
      )}
    </>
  );

  return (
    <PaletteContext value={paletteOf(look.color, usePalette().isDark)}>
      <Screen title="Color and map" status={circle.name} onBack={onBack} footer={footer}>
        <MapPreview mapStyle={look.mapStyle} />
        <TilePicker
          label="Map style"
          choices={MapStyle.options}
          names={MAP_STYLE_NAMES}
          value={look.mapStyle}
          onChange={(mapStyle) => setChanges({ ...changes, mapStyle })}
          draw={(mapStyle) => <MapSwatch mapStyle={mapStyle} />}
        />
        <TilePicker
          label="Circle color"
          choices={CircleColor.options}
          names={COLOR_NAMES}
          value={look.color}
          onChange={(color) => setChanges({ ...changes, color })}
          draw={(color) => <ColorSwatch color={color} />}
        />
      </Screen>
    </PaletteContext>
  );
}
