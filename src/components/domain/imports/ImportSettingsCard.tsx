import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DateOrder } from '../../../api/generated/api';
import type { DataSource } from '../../../hooks/useApiQuery';
import type { FileImport } from '../../../hooks/useImport';
import { DEFAULT_IMPORT_SETTINGS } from '../../../services/import/importRequest';
import { CSV_ENCODINGS } from '../../../services/import/parseCsvFile';
import type { Option } from '../../ui/OptionSheet';
import { RowGroup } from '../../ui/RowGroup';
import { useEnumOptions } from '../admin/useEnumOptions';
import { useFlightOptions } from '../common/recordOptions';
import { RecordSheet } from '../common/RecordSheet';
import { ColumnSetting } from './ColumnSetting';
import { PossibleMatchSetting } from './PossibleMatchSetting';
import { ChoiceSettingRow, SettingRow } from './SettingRow';
import { UnknownValueSetting } from './UnknownValueSetting';

const NO_FLIGHT_ID = '';

function useOptionalFlightOptions(search: string): DataSource<Option[]> {
  const { t } = useTranslation();
  const source = useFlightOptions(search);
  if (search || !source.data) return source;
  return {
    ...source,
    data: [{ value: NO_FLIGHT_ID, label: t('pilgrims.noFlight') }, ...source.data],
  };
}

/** The choices that hold for the whole file. Each shows only where the file gives it a use. */
export function ImportSettingsCard({ fileImport }: { fileImport: FileImport }): ReactNode {
  const { t } = useTranslation();
  const { nationalities } = useEnumOptions();
  const { kind, file, settings, updateSettings, source } = fileImport;
  const { preview, errors = [] } = source.data ?? {};
  const lacksNationality = errors.some(
    ({ field, code }) => field === 'nationality' && code === 'REQUIRED',
  );
  return (
    <RowGroup>
      {file.format === 'workbook' && file.sheets.length > 1 && (
        <ChoiceSettingRow
          label={t('imports.sheet')}
          options={file.sheets.map(({ name }, index) => ({
            value: String(index),
            label: t('imports.sheetName', { name, position: index + 1, total: file.sheets.length }),
          }))}
          value={String(settings.sheetIndex)}
          onChange={(index) =>
            updateSettings({ ...DEFAULT_IMPORT_SETTINGS, sheetIndex: Number(index) })
          }
        />
      )}
      {kind === 'pilgrims' && (
        <SettingRow
          label={t('pilgrims.field.flight')}
          value={settings.flight?.label ?? t('common.choose')}
          renderSheet={(sheetProps) => (
            <RecordSheet
              {...sheetProps}
              useOptions={useOptionalFlightOptions}
              selectedIds={[settings.flight?.value ?? NO_FLIGHT_ID]}
              onSelect={(option) =>
                updateSettings({ flight: option.value === NO_FLIGHT_ID ? undefined : option })
              }
            />
          )}
        />
      )}
      {(lacksNationality || !!settings.nationality) && (
        <ChoiceSettingRow
          label={t('pilgrims.field.nationality')}
          options={nationalities}
          value={settings.nationality}
          onChange={(nationality) => updateSettings({ nationality })}
        />
      )}
      {preview && <ColumnSetting fileImport={fileImport} preview={preview} />}
      {!!preview?.unknownValues.length && (
        <UnknownValueSetting fileImport={fileImport} unknownValues={preview.unknownValues} />
      )}
      {!!preview?.possibleMatches.length && (
        <PossibleMatchSetting fileImport={fileImport} matches={preview.possibleMatches} />
      )}
      {!!preview?.ambiguousDate && (
        <ChoiceSettingRow
          label={t('imports.dateOrder', { date: preview.ambiguousDate })}
          options={Object.values(DateOrder).map((value) => ({
            value,
            label: t(`imports.${value}`),
          }))}
          value={settings.dateOrder}
          onChange={(dateOrder) => updateSettings({ dateOrder })}
        />
      )}
      {file.format === 'csv' && (
        <ChoiceSettingRow
          label={t('imports.encoding')}
          options={CSV_ENCODINGS.map((value) => ({
            value,
            label: t(`imports.encodingName.${value}`),
          }))}
          value={settings.encoding}
          onChange={(encoding) => updateSettings({ encoding })}
        />
      )}
    </RowGroup>
  );
}
