import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { CeremonyScreen } from '../../components/CeremonyScreen';
import { Field } from '../../components/Field';
import { useAction } from '../../hooks/use-action';
import { useApp } from '../../hooks/use-app';
import { MAX_TEXT_SCALE, TYPE } from '../../theme/tokens';

interface JoinCircleScreenProps {
  onBack(): void;
  onJoined?(): void;
}

export function JoinCircleScreen({ onBack, onJoined }: JoinCircleScreenProps): ReactNode {
  const { invites } = useApp();
  const [code, setCode] = useState('');
  const join = useAction(async () => {
    await invites.join(code);
    onJoined?.();
  });

  return (
    <CeremonyScreen
      title="Enter your invite code"
      lead="Everyone in the circle will see where you are, and you will see them."
      onBack={onBack}
      footer={
        <Button
          label={join.isBusy ? 'Checking the code…' : 'Join'}
          isBusy={join.isBusy}
          onPress={join.run}
        />
      }
    >
      <Field
        label="Invite code"
        hint="Type the 8 characters, or paste the whole message."
        value={code}
        onChangeText={setCode}
        onSubmitEditing={() => join.run()}
        error={join.error}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="join"
        autoFocus
        maxFontSizeMultiplier={MAX_TEXT_SCALE.bar}
        style={TYPE.headline}
      />
    </CeremonyScreen>
  );
}
