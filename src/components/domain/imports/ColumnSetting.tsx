import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImportField } from '../../../api/generated/api';
import { AppButton } from '../../ui/AppButton';
import { AppText } from '../../ui/AppText';
import { ModalSheet } from '../../ui/ModalSheet';
import { SelectField } from '../../ui/SelectField';
import type { PreviewProps } from './ImportNotice';
import { SettingRow } from './SettingRow';
import { useImportText } from './useImportText';

/** Shows which field each column of the file fills, and lets the admin correct it. */
export function ColumnSetting({
  fileImport: { settings, updateSettings },
  preview,
}: Omit<PreviewProps, 'result'>): ReactNode {
  const { t } = useTranslation();
  const { getFieldLabel } = useImportText();
  const options = preview.availableFields.map((value) => ({ value, label: getFieldLabel(value) }));

  function mapColumn(columnIndex: number, field?: ImportField): void {
    const otherMappings = settings.columnMappings.filter(
      (mapping) => mapping.columnIndex !== columnIndex && (!field || mapping.field !== field),
    );
    updateSettings({ columnMappings: [...otherMappings, { columnIndex, field }] });
  }

  return (
    <SettingRow
      label={t('imports.columns')}
      value={t('imports.matchedColumns', {
        matchedCount: preview.columns.filter(({ field }) => field).length,
        totalCount: preview.columns.length,
      })}
      renderSheet={(sheetProps) => (
        <ModalSheet {...sheetProps}>
          <AppText variant="caption" color="textMuted">
            {t('imports.columnsHint', { rowNumber: preview.headerRowNumber })}
          </AppText>
          {preview.columns.map(({ columnIndex, header, sample, field }) => (
            <SelectField
              key={columnIndex}
              label={header || t('imports.unnamedColumn', { position: columnIndex + 1 })}
              hint={sample && t('imports.sample', { value: sample })}
              placeholder={t('imports.ignoredColumn')}
              options={options}
              value={field ?? null}
              onChange={(chosenField) => mapColumn(columnIndex, chosenField)}
              onClear={() => mapColumn(columnIndex)}
            />
          ))}
          <AppButton label={t('common.done')} onPress={sheetProps.onClose} />
        </ModalSheet>
      )}
    />
  );
}
