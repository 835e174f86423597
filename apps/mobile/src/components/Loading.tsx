import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useAnnouncement } from '../hooks/use-announcement';
import { usePalette } from '../theme/palette-context';
import { Centrepiece } from './Centrepiece';
import { Text } from './Text';

export function Loading({ label }: { label: string }): ReactNode {
  useAnnouncement(label);
  return (
    <Centrepiece>
      <ActivityIndicator size="large" color={usePalette().action} aria-hidden />
      <Text tone="secondary" isCentred>
        {label}
      </Text>
    </Centrepiece>
  );
}
