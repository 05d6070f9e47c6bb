import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImportField, ImportUnknownValue } from '../../../api/generated/api';
import type { FileImport } from '../../../hooks/useImport';
import { findValueMapping } from '../../../services/import/importRequest';
import type { Option } from '../../ui/OptionSheet';
import { SelectField } from '../../ui/SelectField';
import { useEnumOptions } from '../admin/useEnumOptions';
import { useFlightOptions } from '../common/recordOptions';
import { RecordField } from '../forms/RecordField';
import { QuestionSetting } from './QuestionSetting';
import { useImportText } from './useImportText';

interface UnknownValueSettingProps {
  fileImport: FileImport;
  unknownValues: ImportUnknownValue[];
}

/** Asks once per unknown value what it means. */
export function UnknownValueSetting({
  fileImport: { settings, updateSettings },
  unknownValues,
}: UnknownValueSettingProps): ReactNode {
  const { t } = useTranslation();
  const { getFieldLabel, formatValue } = useImportText();
  const { genders, nationalities, flightStatuses } = useEnumOptions();
  const optionsByField: Partial<Record<ImportField, Option[]>> = {
    gender: genders,
    title: genders,
    nationality: nationalities,
    status: flightStatuses,
    needsWheelchair: ['yes', 'no'].map((value) => ({
      value,
      label: formatValue('needsWheelchair', value),
    })),
  };

  function renderQuestion(unknownValue: ImportUnknownValue): ReactElement {
    const { field, value, rowCount } = unknownValue;
    const mapping = findValueMapping(settings, unknownValue);
    const labels = {
      label: t('imports.cell', { field: getFieldLabel(field), value }),
      hint: t('imports.rowCount', { count: rowCount }),
    };

    function mapValue(mappedValue: string, label = mappedValue): void {
      const otherMappings = settings.valueMappings.filter((other) => other !== mapping);
      updateSettings({ valueMappings: [...otherMappings, { field, value, mappedValue, label }] });
    }

    return field === 'flightCode' ? (
      <RecordField
        {...labels}
        useOptions={useFlightOptions}
        value={mapping ? { value: mapping.mappedValue, label: mapping.label } : null}
        onChange={(option) => mapValue(option.value, option.label)}
      />
    ) : (
      <SelectField
        {...labels}
        options={optionsByField[field] ?? []}
        value={mapping?.mappedValue ?? null}
        onChange={mapValue}
      />
    );
  }

  return (
    <QuestionSetting
      label={t('imports.unknownValues')}
      hint={t('imports.unknownValuesHint')}
      questions={unknownValues}
      isAnswered={(unknownValue) => findValueMapping(settings, unknownValue) !== undefined}
      renderQuestion={renderQuestion}
    />
  );
}
