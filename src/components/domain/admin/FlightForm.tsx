import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FLIGHT_STATUSES } from '../../../../server/src/rules/enums';
import {
  AIRPORT_CODE_PATTERN,
  FLIGHT_CODE_PATTERN,
  normalizeFlightCode,
  normalizeIdentifier,
} from '../../../../server/src/rules/identifiers';
import { MAX_FLIGHT_EXPECTED_COUNT } from '../../../../server/src/rules/limits';
import type { Flight } from '../../../api/generated/api';
import { useSaveFlight } from '../../../hooks/useAdminRecords';
import { useAppForm } from '../../../hooks/useAppForm';
import { useFieldRules } from '../../../hooks/useFieldRules';
import { SelectField } from '../../ui/SelectField';
import { DateTimeField } from '../forms/DateTimeField';
import { FieldRow } from '../forms/FieldRow';
import { FormField } from '../forms/FormField';
import { FormTextField } from '../forms/FormTextField';
import { CODE_INPUT, INTEGER_INPUT } from '../forms/inputPresets';
import { AdminFormScreen } from './AdminFormScreen';
import { EstimatedArrivalField } from './EstimatedArrivalField';
import { useEnumOptions } from './useEnumOptions';

export function FlightForm({ flight }: { flight?: Flight }): ReactNode {
  const { t } = useTranslation();
  const rules = useFieldRules();
  const { flightStatuses } = useEnumOptions();
  const saveFlight = useSaveFlight(flight?.id);
  const airportRule = z
    .string()
    .overwrite(normalizeIdentifier)
    .regex(AIRPORT_CODE_PATTERN, t('admin.flights.airportFormat'));
  const form = useAppForm({
    schema: z.object({
      flightCode: z
        .string()
        .overwrite(normalizeFlightCode)
        .regex(FLIGHT_CODE_PATTERN, t('admin.flights.flightCodeFormat')),
      originIata: airportRule,
      arrivalIata: airportRule,
      scheduledArrival: rules.requireChoice<Date>().transform((date) => date.toISOString()),
      estimatedArrival: rules.optionalTimestamp,
      status: z.enum(FLIGHT_STATUSES),
      expectedCount: rules
        .allowEmpty(rules.requireInteger(0, MAX_FLIGHT_EXPECTED_COUNT))
        .transform((count) => count ?? 0),
    }),
    defaultValues: {
      flightCode: flight?.flightCode ?? '',
      originIata: flight?.originIata ?? '',
      arrivalIata: flight?.arrivalIata ?? '',
      scheduledArrival: flight ? new Date(flight.scheduledArrival) : null,
      estimatedArrival: flight?.estimatedArrival ? new Date(flight.estimatedArrival) : null,
      status: flight?.status ?? 'scheduled',
      expectedCount: flight?.expectedCount ? String(flight.expectedCount) : '',
    },
    fieldsByErrorCode: { DUPLICATE_FLIGHT: 'flightCode' },
    onSubmit: saveFlight,
  });
  const scheduledArrival = useWatch({ control: form.control, name: 'scheduledArrival' });
  return (
    <AdminFormScreen
      resource="flights"
      form={form}
      record={flight && { id: flight.id, name: flight.flightCode }}
    >
      <FormTextField
        {...CODE_INPUT}
        form={form}
        name="flightCode"
        nextField="originIata"
        label={t('admin.flights.flightCode')}
      />
      <FieldRow>
        <FormTextField
          {...CODE_INPUT}
          form={form}
          name="originIata"
          nextField="arrivalIata"
          label={t('admin.flights.originIata')}
        />
        <FormTextField
          {...CODE_INPUT}
          form={form}
          name="arrivalIata"
          label={t('admin.flights.arrivalIata')}
        />
      </FieldRow>
      <FormField form={form} name="scheduledArrival">
        {(field) => (
          <DateTimeField
            {...field}
            label={t('admin.flights.scheduledArrival')}
            hint={t('common.saudiTime')}
          />
        )}
      </FormField>
      <FormField form={form} name="estimatedArrival">
        {(field) => <EstimatedArrivalField {...field} scheduledArrival={scheduledArrival} />}
      </FormField>
      <FormField form={form} name="status">
        {(field) => (
          <SelectField {...field} label={t('admin.flights.status')} options={flightStatuses} />
        )}
      </FormField>
      <FormTextField
        {...INTEGER_INPUT}
        form={form}
        name="expectedCount"
        label={t('admin.flights.expectedCount')}
        hint={t('admin.flights.expectedCountHint')}
      />
    </AdminFormScreen>
  );
}
