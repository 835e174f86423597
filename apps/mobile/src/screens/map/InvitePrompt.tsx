import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Inset } from '../../components/Inset';
import { Text } from '../../components/Text';

export function InvitePrompt({ onInvite }: { onInvite(): void }): ReactNode {
  return (
    <Inset>
      <Button label="Invite your family" glyph={UserPlus} onPress={onInvite} />
      <Text variant="detail" tone="secondary" isCentred>
        Send someone a code, and you will see each other here.
      </Text>
    </Inset>
  );
}
