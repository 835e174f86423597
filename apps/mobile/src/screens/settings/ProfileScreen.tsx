import { useState, type ReactNode } from 'react';
import { shallow } from 'zustand/shallow';
import { formatMonth } from '../../circles/birthday-dates';
import { formOf, readForm, type ProfileForm } from '../../circles/profile-form';
import { Button } from '../../components/Button';
import { Chips } from '../../components/Chips';
import { ColorPicker } from '../../components/ColorPicker';
import { DiscardGuard } from '../../components/DiscardGuard';
import { ErrorText } from '../../components/ErrorText';
import { Field } from '../../components/Field';
import { Inset } from '../../components/Inset';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useApp } from '../../hooks/use-app';

const MONTHS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];

export function ProfileScreen({ onBack }: { onBack(): void }): ReactNode {
  const { identity } = useApp();
  const [form, setForm] = useState(() => formOf(identity.card().profile));
  const [hasTriedSaving, setTriedSaving] = useState(false);
  const change = (fields: Partial<ProfileForm>): void => setForm({ ...form, ...fields });
  const { profile, errors } = readForm(form);
  const shownErrors = hasTriedSaving ? errors : {};

  function save(): void {
    setTriedSaving(true);
    if (!profile) return;
    identity.setProfile(profile);
    onBack();
  }

  return (
    <Screen
      title="Your profile"
      status="Seen by your circles"
      onBack={onBack}
      footer={
        <>
          <ErrorText message={Object.values(shownErrors).find(Boolean)} />
          <Button label="Save" onPress={save} />
        </>
      }
    >
      <Inset>
        <Field
          label="Your name"
          value={form.name}
          onChangeText={(name) => change({ name })}
          error={shownErrors.name}
          autoCapitalize="words"
        />
        <ColorPicker value={form.color} onChange={(color) => change({ color })} />
        <Field
          label="Phone number"
          hint="Optional. It lets your circle call you from an alert."
          value={form.phone}
          onChangeText={(phone) => change({ phone })}
          error={shownErrors.phone}
          inputMode="tel"
          autoComplete="tel"
        />
        <Text variant="capitals" tone="secondary">
          Birthday month
        </Text>
        <Chips
          label="Birthday month"
          columns={6}
          options={MONTHS.map((value) => ({ value, label: formatMonth(value) }))}
          chosen={form.month ? [form.month] : []}
          onPress={(month) => change({ month: month === form.month ? undefined : month })}
        />
        <Field
          label="Birthday day"
          hint="Optional. We never ask for the year."
          value={form.day}
          onChangeText={(day) => change({ day })}
          error={shownErrors.birthday}
          inputMode="numeric"
        />
      </Inset>
      <DiscardGuard
        hasChanges={() => !profile || !shallow(formOf(profile), formOf(identity.card().profile))}
      />
    </Screen>
  );
}
