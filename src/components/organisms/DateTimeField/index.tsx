import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  formatDateAndTime,
  formatZone,
  instantOf,
  localTimeOf,
} from '../../../../core/text/localTime';
import { spacing } from '../../../theme';
import { Button } from '../../atoms/Button';
import { FieldMessage } from '../../molecules/FieldMessage';
import { PickerField } from '../../molecules/PickerField';
import { TextField } from '../../molecules/TextField';
import { Sheet } from '../Sheet';
import { Calendar } from './Calendar';

interface DateTimeFieldProps {
  label: string;
  /** Unix milliseconds. */
  value: number;
  onChange(value: number): void;
  error?: string;
}

const isUnder = (limit: number, typed: string): boolean =>
  /^\d+$/.test(typed) && Number(typed) < limit;

export function DateTimeField({ label, value, onChange, error }: DateTimeFieldProps): ReactElement {
  const [open, setOpen] = useState(false);
  const [picked, setPicked] = useState(() => localTimeOf(value));
  const isClockTime = isUnder(24, picked.hour) && isUnder(60, picked.minute);
  const instant = isClockTime ? instantOf(picked) : null;
  const refusal = isClockTime
    ? 'The clocks go forward then, so that time does not exist'
    : 'Enter a time from 00:00 to 23:59';

  const clockField = (part: 'hour' | 'minute', name: string): ReactElement => (
    <TextField
      label={name}
      inputMode="numeric"
      maxLength={2}
      selectTextOnFocus
      value={picked[part]}
      onChangeText={typed => setPicked({ ...picked, [part]: typed })}
      style={styles.clockField}
    />
  );

  function confirm(): void {
    if (instant !== null) {
      onChange(instant);
      setOpen(false);
    }
  }

  return (
    <>
      <PickerField
        label={label}
        value={formatDateAndTime(value)}
        icon={CalendarClock}
        hint={formatZone(value)}
        error={error}
        onPress={() => {
          setPicked(localTimeOf(value));
          setOpen(true);
        }}
      />
      <Sheet
        visible={open}
        title={label}
        onClose={() => setOpen(false)}
        footer={
          <View style={styles.footer}>
            <View style={styles.clock}>
              {clockField('hour', 'Hour (0–23)')}
              {clockField('minute', 'Minute')}
            </View>
            {instant === null ? (
              <FieldMessage error={refusal} />
            ) : (
              <FieldMessage hint={formatZone(instant)} />
            )}
            <Button
              label={instant === null ? 'Set' : `Set ${formatDateAndTime(instant)}`}
              disabled={instant === null}
              onPress={confirm}
            />
          </View>
        }
      >
        <Calendar day={picked.day} onChange={day => setPicked(time => ({ ...time, day }))} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.sm },
  clock: { flexDirection: 'row', alignItems: 'flex-end', gap: 12 },
  clockField: { flex: 1 },
});
