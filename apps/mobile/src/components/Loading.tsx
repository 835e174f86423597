import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { usePalette } from '../theme/palette-context';
import { Centrepiece } from './Centrepiece';
import { Text } from './Text';

export function Loading({ label }: { label: string }): ReactNode {
  return (
    <Centrepiece>
      <ActivityIndicator size="large" color={usePalette().action} aria-label={label} />
      <Text tone="secondary" isCentred>
        {label}
      </Text>
    </Centrepiece>
  );
}
