import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { useRef, useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { DiscardGuard } from '../../components/DiscardGuard';
import { ErrorText } from '../../components/ErrorText';
import { Field } from '../../components/Field';
import { IconButton } from '../../components/IconButton';
import { Inset } from '../../components/Inset';
import { Screen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { SwitchRow } from '../../components/SwitchRow';
import { useAction } from '../../hooks/use-action';
import { useApp } from '../../hooks/use-app';
import { useCircle } from '../../hooks/use-circle';
import { MAX_NOTE_LENGTH } from '../../places/place';
import { blankForm, formOf, readForm } from '../../places/place-form';
import { ArriveByFields } from './ArriveByFields';
import type { FieldsProps } from './fields-props';
import { PinFields } from './PinFields';

interface PlaceEditorScreenProps {
  placeId?: string;
  /** For a new place. */
  name?: string;
  onBack(): void;
  onSubscribe(): void;
}

export function PlaceEditorScreen(props: PlaceEditorScreenProps): ReactNode {
  const { placeId = '', name = '', onBack, onSubscribe } = props;
  const { places, newId } = useApp();
  // A notification can select another circle while this screen is open.
  const [circle] = useState(useCircle());
  const [saved] = useState(() => places.find(circle.id, placeId));
  const [initial] = useState(() => (saved ? formOf(saved) : blankForm(newId(), name)));
  const [form, setForm] = useState(initial);
  const [hasTriedSaving, setTriedSaving] = useState(false);
  const [isRemoving, setRemoving] = useState(false);
  const isDone = useRef(false);

  const { place, errors } = readForm(form);
  const fields: FieldsProps = {
    form,
    errors: hasTriedSaving ? errors : { note: errors.note },
    onChange: (changed) => setForm((before) => ({ ...before, ...changed })),
  };

  function finish(): void {
    isDone.current = true;
    onBack();
  }

  const save = useAction(() => {
    setTriedSaving(true);
    if (!place) return;
    if (form !== initial) places.save(circle.id, place);
    finish();
  });

  function remove(): void {
    places.remove(circle.id, form.id);
    finish();
  }

  return (
    <Screen
      title={saved ? 'Edit place' : 'New place'}
      status={circle.name}
      onBack={onBack}
      trailing={
        saved && (
          <IconButton
            glyph={Trash}
            label="Remove place"
            tone="alarm"
            onPress={() => setRemoving(true)}
          />
        )
      }
      footer={
        <>
          <ErrorText message={save.error ?? Object.values(fields.errors)[0]} />
          <Button label="Save" onPress={save.run} />
        </>
      }
    >
      <PlaceFields {...fields} />
      <ArriveByFields {...fields} onSubscribe={onSubscribe} />
      <DiscardGuard hasChanges={() => !isDone.current && form !== initial} />
      {isRemoving && (
        <ConfirmSheet
          title={`Remove ${initial.name}?`}
          consequence="Its alerts stop for everyone, and your circle sees that you removed it."
          confirmLabel="Remove"
          isDestructive
          onConfirm={remove}
          onClose={() => setRemoving(false)}
        />
      )}
    </Screen>
  );
}

function PlaceFields(props: FieldsProps): ReactNode {
  const { form, errors, onChange } = props;
  return (
    <>
      <Inset>
        <Field
          label="Place name"
          value={form.name}
          onChangeText={(name) => onChange({ name })}
          error={errors.name}
          autoCapitalize="words"
        />
      </Inset>
      <PinFields {...props} />
      <Inset>
        <Field
          label="Note"
          hint={`Optional. Shown to whoever arrives. ${form.note.length}/${MAX_NOTE_LENGTH}`}
          value={form.note}
          onChangeText={(note) => onChange({ note })}
          error={errors.note}
          multiline
          // iOS brings it out from under the keyboard only if it does not scroll by itself.
          scrollEnabled={false}
        />
      </Inset>
      <SectionLabel>Tell the circle</SectionLabel>
      <SwitchRow
        glyph={LogIn}
        title="When someone arrives"
        isOn={form.alertArrive}
        onChange={(alertArrive) => onChange({ alertArrive })}
      />
      <SwitchRow
        glyph={LogOut}
        title="When someone leaves"
        isOn={form.alertLeave}
        onChange={(alertLeave) => onChange({ alertLeave })}
      />
    </>
  );
}
