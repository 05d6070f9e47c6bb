import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import type { ComponentType, ReactNode } from 'react';
import { Platform } from 'react-native';
import { OPERATIONAL_TIME_ZONE } from '../../server/src/rules/operationalDay';

export type DateTimeMode = 'date' | 'datetime';

export interface InlinePickerProps {
  value: Date;
  mode: DateTimeMode;
  locale: string;
  isDark: boolean;
  onChange: (value: Date) => void;
}

/** Android picks in system dialogs; iOS supplies a view that the app shows in its own sheet. */
export type DateTimePicker =
  | {
      presentation: 'dialog';
      pickDateTime: (value: Date, mode: DateTimeMode) => Promise<Date | null>;
    }
  | { presentation: 'inline'; InlinePicker: ComponentType<InlinePickerProps> };

function openAndroidDialog(value: Date, mode: 'date' | 'time'): Promise<Date | null> {
  return new Promise((resolve) => {
    DateTimePickerAndroid.open({
      value,
      mode,
      is24Hour: true,
      timeZoneName: OPERATIONAL_TIME_ZONE,
      onValueChange: (_event, pickedValue) => resolve(pickedValue),
      onDismiss: () => resolve(null),
    });
  });
}

async function pickAndroidDateTime(value: Date, mode: DateTimeMode): Promise<Date | null> {
  const pickedDate = await openAndroidDialog(value, 'date');
  return pickedDate && mode === 'datetime' ? openAndroidDialog(pickedDate, 'time') : pickedDate;
}

function IosPicker({ value, mode, locale, isDark, onChange }: InlinePickerProps): ReactNode {
  return (
    <NativeDateTimePicker
      value={value}
      mode={mode}
      display="spinner"
      locale={locale}
      themeVariant={isDark ? 'dark' : 'light'}
      timeZoneName={OPERATIONAL_TIME_ZONE}
      onValueChange={(_event, pickedValue) => onChange(pickedValue)}
    />
  );
}

export const deviceDateTimePicker: DateTimePicker =
  Platform.OS === 'android'
    ? { presentation: 'dialog', pickDateTime: pickAndroidDateTime }
    : { presentation: 'inline', InlinePicker: IosPicker };
