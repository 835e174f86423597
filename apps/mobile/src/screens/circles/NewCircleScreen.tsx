import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { CeremonyScreen } from '../../components/CeremonyScreen';
import { Field } from '../../components/Field';
import { useAction } from '../../hooks/use-action';
import { useApp } from '../../hooks/use-app';

interface NewCircleScreenProps {
  onBack(): void;
  onCreated?(): void;
}

export function NewCircleScreen({ onBack, onCreated }: NewCircleScreenProps): ReactNode {
  const { membership } = useApp();
  const [name, setName] = useState('');
  const create = useAction(async () => {
    await membership.create(name);
    onCreated?.();
  });

  return (
    <CeremonyScreen
      title="Name your circle"
      lead="Only the people you invite will see it. You can change it later."
      onBack={onBack}
      footer={<Button label="Create" isBusy={create.isBusy} onPress={create.run} />}
    >
      <Field
        label="Circle name"
        hint="For example, Family."
        value={name}
        onChangeText={setName}
        onSubmitEditing={() => create.run()}
        error={create.error}
        autoCapitalize="words"
        returnKeyType="done"
        autoFocus
      />
    </CeremonyScreen>
  );
}
