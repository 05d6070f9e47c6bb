import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MINUTE_MS } from '../../../../server/src/rules/operationalDay';
import { layout } from '../../../theme/layout';
import { AppButton } from '../../ui/AppButton';
import { DateTimeField } from '../forms/DateTimeField';

const DELAY_STEPS_MINUTES = [15, 30];

interface EstimatedArrivalFieldProps {
  scheduledArrival: Date | null;
  value: Date | null;
  onChange: (value: Date | null) => void;
  error?: string;
}

/** A date and time with buttons that add the usual delays. */
export function EstimatedArrivalField({
  scheduledArrival,
  ...field
}: EstimatedArrivalFieldProps): ReactNode {
  const { t } = useTranslation();
  const arrival = field.value ?? scheduledArrival;
  return (
    <View style={layout.column}>
      <DateTimeField
        {...field}
        label={t('admin.flights.estimatedArrival')}
        placeholder={t('admin.flights.asScheduled')}
        initialValue={scheduledArrival}
        onClear={() => field.onChange(null)}
      />
      {arrival && (
        <View style={layout.wrappingRow}>
          {DELAY_STEPS_MINUTES.map((minutes) => (
            <AppButton
              key={minutes}
              variant="secondary"
              isCompact
              label={t('admin.flights.addMinutes', { minutes })}
              onPress={() => field.onChange(new Date(arrival.getTime() + minutes * MINUTE_MS))}
            />
          ))}
        </View>
      )}
    </View>
  );
}
