import { useTranslation } from 'react-i18next';
import { MAX_CARD_CODE_LENGTH, MAX_NAME_LENGTH } from '../../../../server/src/rules/limits';
import type { ImportChange, ImportField, ImportIssue } from '../../../api/generated/api';
import { useFormatters } from '../../../i18n/useFormatters';
import type { Option } from '../../ui/OptionSheet';
import { useEnumOptions } from '../admin/useEnumOptions';

const FIELD_LABEL_KEYS = {
  fullName: 'pilgrims.field.fullName',
  givenName: 'imports.field.givenName',
  middleName: 'imports.field.middleName',
  surname: 'imports.field.surname',
  gender: 'pilgrims.field.gender',
  title: 'imports.field.title',
  nationality: 'pilgrims.field.nationality',
  passportNo: 'pilgrims.field.passportNo',
  nationalId: 'pilgrims.field.nationalId',
  cardCode: 'pilgrims.field.cardCode',
  groupName: 'pilgrims.field.groupName',
  embarkation: 'imports.field.embarkation',
  flightGroup: 'imports.field.flightGroup',
  familyCode: 'pilgrims.field.familyCode',
  birthYear: 'pilgrims.field.birthYear',
  needsWheelchair: 'pilgrims.field.needsWheelchair',
  flightCode: 'pilgrims.field.flight',
  arrivalDate: 'pilgrims.field.arrivalDate',
  originIata: 'admin.flights.originIata',
  arrivalIata: 'admin.flights.arrivalIata',
  scheduledArrival: 'admin.flights.scheduledArrival',
  estimatedArrival: 'admin.flights.estimatedArrival',
  status: 'admin.flights.status',
  expectedCount: 'admin.flights.expectedCount',
} as const satisfies Record<ImportField, string>;

export interface ImportText {
  getFieldLabel: (field: ImportField) => string;
  formatValue: (field: ImportField, value: string) => string;
  describeIssue: (issue: ImportIssue & { value?: string }) => string;
  describeChange: (change: ImportChange) => string;
}

/** Puts an import's fields, values and issues into the user's language. */
export function useImportText(): ImportText {
  const { t } = useTranslation();
  const { formatDate, joinDetails } = useFormatters();
  const { genders, nationalities, flightStatuses } = useEnumOptions();
  const optionsByField: Partial<Record<ImportField, Option[]>> = {
    gender: genders,
    nationality: nationalities,
    status: flightStatuses,
  };
  const getFieldLabel = (field: ImportField): string => t(FIELD_LABEL_KEYS[field]);

  function formatValue(field: ImportField, value: string): string {
    if (value === '') return t('imports.emptyValue');
    if (field === 'needsWheelchair') return t(value === 'yes' ? 'imports.yes' : 'imports.no');
    if (field === 'flightCode') {
      // The server names a flight as `XY412 2027-04-21`.
      const [flightCode, date] = value.split(' ');
      return joinDetails(flightCode, date && formatDate(date, 'shortDate'));
    }
    if (field === 'arrivalDate') return formatDate(value, 'fullDate');
    if (field === 'scheduledArrival' || field === 'estimatedArrival') {
      return t('common.dayAndTime', {
        day: formatDate(value, 'fullDate'),
        time: formatDate(value, 'time'),
      });
    }
    return optionsByField[field]?.find((option) => option.value === value)?.label ?? value;
  }

  return {
    getFieldLabel,
    formatValue,
    describeIssue({ field, code, value, otherRowNumber }) {
      const cell = value
        ? t('imports.cell', { field: getFieldLabel(field), value })
        : getFieldLabel(field);
      return t(`imports.issue.${code}`, {
        cell,
        field: getFieldLabel(field),
        otherRowNumber,
        maxLength: field === 'cardCode' ? MAX_CARD_CODE_LENGTH : MAX_NAME_LENGTH,
      });
    },
    describeChange: ({ field, oldValue, newValue }) =>
      t('imports.change', {
        field: getFieldLabel(field),
        oldValue: formatValue(field, oldValue),
        newValue: formatValue(field, newValue),
      }),
  };
}
