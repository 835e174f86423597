import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Field } from '../../components/Field';
import { Inset } from '../../components/Inset';
import { useAction } from '../../hooks/use-action';
import { useApp } from '../../hooks/use-app';
import { useCircle } from '../../hooks/use-circle';

export function RenameCircleForm({ onDone }: { onDone(): void }): ReactNode {
  const { membership } = useApp();
  const circle = useCircle();
  const [name, setName] = useState(circle.name);
  const save = useAction(() => {
    membership.rename(circle.id, name);
    onDone();
  });

  return (
    <Inset>
      <Field
        label="Circle name"
        value={name}
        onChangeText={setName}
        onSubmitEditing={() => save.run()}
        error={save.error}
        autoFocus
      />
      <Button label="Save" onPress={save.run} />
    </Inset>
  );
}
