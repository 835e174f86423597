import { useState, type ReactNode } from 'react';
import type { MemberColor } from '../../circles/profile';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { CeremonyScreen } from '../../components/CeremonyScreen';
import { ColorPicker } from '../../components/ColorPicker';
import { Field } from '../../components/Field';
import { useAction } from '../../hooks/use-action';
import { useApp } from '../../hooks/use-app';

interface ProfileStepProps {
  onBack(): void;
  onNext(): void;
}

export function ProfileStep({ onBack, onNext }: ProfileStepProps): ReactNode {
  const { identity } = useApp();
  const { profile } = identity.store.getState();
  const [name, setName] = useState(profile?.name ?? '');
  const [color, setColor] = useState<MemberColor>(profile?.color ?? 'sky');
  const save = useAction(() => {
    identity.setProfile({ ...profile, name, color });
    onNext();
  });

  return (
    <CeremonyScreen
      title="What should we call you?"
      lead="This is how your circle will see you on the map."
      onBack={onBack}
      footer={<Button label="Continue" onPress={save.run} />}
    >
      <Avatar person={{ name, color }} size="large" />
      <Field
        label="Your name"
        value={name}
        onChangeText={setName}
        onSubmitEditing={() => save.run()}
        error={save.error}
        autoCapitalize="words"
        autoComplete="given-name"
        returnKeyType="next"
      />
      <ColorPicker value={color} onChange={setColor} />
    </CeremonyScreen>
  );
}
