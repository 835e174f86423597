import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import type { ReactNode } from 'react';
import { Chips } from '../../components/Chips';
import { ErrorText } from '../../components/ErrorText';
import { Field } from '../../components/Field';
import { Inset } from '../../components/Inset';
import { Row } from '../../components/Row';
import { SwitchRow } from '../../components/SwitchRow';
import { Text } from '../../components/Text';
import { useLimits, useMembers } from '../../hooks/use-circle';
import { phoneTimeZone } from '../../places/due-times';
import { readTime } from '../../places/place-form';
import { formatDueTime, formatWeekday } from '../../places/place-words';
import type { FieldsProps } from './fields-props';

const WEEK = [1, 2, 3, 4, 5, 6, 0];
const HEADING = { glyph: AlarmClock, title: 'Arrive by' };

export function ArriveByFields(props: FieldsProps & { onSubscribe(): void }): ReactNode {
  const { form, onChange, onSubscribe } = props;
  if (!useLimits().arriveBy) {
    const detail = form.hasArriveBy
      ? 'Off until the subscription is renewed'
      : 'Hear when someone is late. Comes with the subscription.';
    return <Row {...HEADING} detail={detail} onPress={onSubscribe} />;
  }
  return (
    <>
      <SwitchRow
        {...HEADING}
        detail="Hear when someone is late, even if their phone is off"
        isOn={form.hasArriveBy}
        onChange={(hasArriveBy) => onChange({ hasArriveBy })}
      />
      {form.hasArriveBy && <Schedule {...props} />}
    </>
  );
}

function Schedule({ form, errors, onChange }: FieldsProps): ReactNode {
  const { memberId, days, timeZone } = form;
  const time = readTime(form.time);

  function toggle(day: number): void {
    onChange({ days: WEEK.filter((other) => days.includes(other) !== (other === day)) });
  }

  return (
    <Inset>
      <Text variant="capitals" tone="secondary">
        Who
      </Text>
      <Chips
        label="Who"
        columns={3}
        options={useMembers().map(({ id, name }) => ({ value: id, label: name }))}
        chosen={memberId ? [memberId] : []}
        onPress={(id) => onChange({ memberId: id })}
      />
      <ErrorText message={errors.memberId} />
      <Field
        label="Time"
        hint={
          time
            ? `Your circle hears if there is no arrival by ${formatDueTime({ time, timeZone })}.`
            : 'Such as 8:30, 10 pm or 22:00.'
        }
        value={form.time}
        onChangeText={(typed) => onChange({ time: typed, timeZone: phoneTimeZone() })}
        error={errors.time}
        keyboardType="numbers-and-punctuation"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Text variant="capitals" tone="secondary">
        Days
      </Text>
      <Chips
        label="Days"
        role="checkbox"
        columns={5}
        options={WEEK.map((value) => ({ value, label: formatWeekday(value) }))}
        chosen={days}
        onPress={toggle}
      />
      <ErrorText message={errors.days} />
    </Inset>
  );
}
