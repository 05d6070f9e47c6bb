import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DateTimeMode } from '../../../adapters/dateTimePicker';
import { useAppServices } from '../../../hooks/useAppServices';
import { useRelativeDates } from '../../../hooks/useRelativeDates';
import { useFormatters } from '../../../i18n/useFormatters';
import { useTheme } from '../../../theme/theme';
import { AppButton } from '../../ui/AppButton';
import { AppText } from '../../ui/AppText';
import { ModalSheet } from '../../ui/ModalSheet';
import { PickerField, type PickerFieldProps } from '../../ui/PickerField';

export interface DateTimeFieldProps extends Omit<PickerFieldProps, 'valueText' | 'onPress'> {
  mode?: DateTimeMode;
  value: Date | null;
  /** Where the picker starts while `value` is null; now by default. */
  initialValue?: Date | null;
  onChange: (value: Date) => void;
}

/** Picks a date, or a date and time, in Riyadh time with the platform's own picker. */
export function DateTimeField({
  mode = 'datetime',
  value,
  initialValue,
  onChange,
  ...fieldProps
}: DateTimeFieldProps): ReactNode {
  const { t } = useTranslation();
  const { isDark } = useTheme();
  const { language, formatDate } = useFormatters();
  const { formatDayAndTime } = useRelativeDates();
  const { clock, device } = useAppServices();
  const picker = device.dateTimePicker;
  const [draftValue, setDraftValue] = useState<Date | null>(null);

  async function openPicker(): Promise<void> {
    const startValue = new Date(value ?? initialValue ?? clock.getNow());
    startValue.setUTCSeconds(0, 0);
    if (picker.presentation === 'inline') return setDraftValue(startValue);
    const pickedValue = await picker.pickDateTime(startValue, mode);
    if (pickedValue) onChange(pickedValue);
  }

  function confirmDraft(confirmedValue: Date): void {
    setDraftValue(null);
    onChange(confirmedValue);
  }

  const valueText =
    value && (mode === 'date' ? formatDate(value, 'fullDate') : formatDayAndTime(value));
  return (
    <>
      <PickerField
        icon="calendar-outline"
        {...fieldProps}
        valueText={valueText}
        onPress={() => void openPicker()}
      />
      {draftValue && picker.presentation === 'inline' && (
        <ModalSheet title={fieldProps.label} onClose={() => setDraftValue(null)}>
          <picker.InlinePicker
            value={draftValue}
            mode={mode}
            locale={`${language}@calendar=gregorian;numbers=latn`}
            isDark={isDark}
            onChange={setDraftValue}
          />
          <AppText variant="caption" color="textMuted" align="center">
            {t('common.saudiTime')}
          </AppText>
          <AppButton label={t('common.done')} onPress={() => confirmDraft(draftValue)} />
        </ModalSheet>
      )}
    </>
  );
}
