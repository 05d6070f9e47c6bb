import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import { FLIGHT_STATUSES } from '../../../../server/src/rules/enums';
import type { Flight } from '../../../api/generated/api';
import { useUpdateFlight } from '../../../hooks/useAdminRecords';
import { useAppForm } from '../../../hooks/useAppForm';
import { useFieldRules } from '../../../hooks/useFieldRules';
import { useFormatters } from '../../../i18n/useFormatters';
import { layout } from '../../../theme/layout';
import { AppButton } from '../../ui/AppButton';
import { FieldFrame } from '../../ui/FieldFrame';
import { FilterChip } from '../../ui/FilterChip';
import { InlineAlert } from '../../ui/InlineAlert';
import { ModalSheet } from '../../ui/ModalSheet';
import { useShowToast } from '../../ui/Toast';
import { FormField } from '../forms/FormField';
import { EstimatedArrivalField } from './EstimatedArrivalField';

interface FlightUpdateSheetProps {
  flight: Flight;
  onClose: () => void;
}

/** The two fields of a flight that change on the day: its status and its estimated arrival. */
export function FlightUpdateSheet({ flight, onClose }: FlightUpdateSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, joinDetails } = useFormatters();
  const showToast = useShowToast();
  const rules = useFieldRules();
  const updateFlight = useUpdateFlight(flight.id);
  const form = useAppForm({
    schema: z.object({
      status: z.enum(FLIGHT_STATUSES),
      estimatedArrival: rules.optionalTimestamp,
    }),
    defaultValues: {
      status: flight.status,
      estimatedArrival: flight.estimatedArrival ? new Date(flight.estimatedArrival) : null,
    },
    onSubmit: (_values, changes) => updateFlight(changes),
  });

  async function submitAndClose(): Promise<void> {
    if (!(await form.submit())) return;
    onClose();
    showToast(t('common.saved'));
  }

  function openFlightForm(): void {
    onClose();
    router.navigate(`/admin/flights/${flight.id}`);
  }

  return (
    <ModalSheet
      title={joinDetails(
        flight.flightCode,
        formatDate(flight.scheduledArrival, 'shortDate'),
        formatDate(flight.scheduledArrival, 'time'),
      )}
      onClose={onClose}
    >
      <FormField form={form} name="status">
        {({ value, onChange }) => (
          <FieldFrame label={t('admin.flights.status')}>
            <View style={layout.wrappingRow}>
              {FLIGHT_STATUSES.map((status) => (
                <FilterChip
                  key={status}
                  label={t(`flights.status.${status}`)}
                  isSelected={status === value}
                  onPress={() => onChange(status)}
                />
              ))}
            </View>
          </FieldFrame>
        )}
      </FormField>
      <FormField form={form} name="estimatedArrival">
        {(field) => (
          <EstimatedArrivalField {...field} scheduledArrival={new Date(flight.scheduledArrival)} />
        )}
      </FormField>
      {!!form.errorMessage && <InlineAlert tone="danger" title={form.errorMessage} />}
      <AppButton label={t('common.save')} onPress={submitAndClose} />
      <AppButton
        variant="secondary"
        icon="create-outline"
        label={t('admin.flights.edit')}
        onPress={openFlightForm}
      />
    </ModalSheet>
  );
}
