import type { ReactNode } from 'react';
import { useAnnouncement } from '../hooks/use-announcement';
import { Text } from './Text';

export function ErrorText({ message }: { message: string | undefined }): ReactNode {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Text role="alert" variant="detailStrong" tone="alarm">
      {message}
    </Text>
  );
}
