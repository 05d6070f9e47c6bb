import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { normalizeText } from '../../../../server/src/rules/text';
import { useShareCsv } from '../../../hooks/useImport';
import { useRunAction } from '../../../hooks/useRunAction';
import { buildErrorRows } from '../../../services/import/importExports';
import { readFileRows } from '../../../services/import/importFile';
import { AppButton } from '../../ui/AppButton';
import type { PreviewProps } from './ImportNotice';
import { useImportText } from './useImportText';

export function ShareErrorsButton({
  fileImport: { kind, file, settings },
  result,
  preview,
}: PreviewProps): ReactNode {
  const { t } = useTranslation();
  const { describeIssue } = useImportText();
  const runAction = useRunAction();
  const shareCsv = useShareCsv();

  function shareErrorRows(): Promise<void> {
    const errorRows = buildErrorRows({
      rows: readFileRows(file, settings),
      headerRowNumber: preview.headerRowNumber,
      errors: result.errors,
      addedHeaders: [t('imports.rowHeader'), t('imports.problemHeader')],
      // Spreadsheets draw the app's direction marks as boxes.
      describeIssue: (issue) => normalizeText(describeIssue(issue)),
    });
    return shareCsv(`${kind}-errors`, errorRows);
  }

  return (
    <AppButton
      variant="secondary"
      isCompact
      icon="share-outline"
      label={t('imports.shareErrors')}
      onPress={() => runAction(shareErrorRows)}
    />
  );
}
