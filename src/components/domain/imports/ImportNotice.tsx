import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImportIssueCode, ImportPreview, ImportResult } from '../../../api/generated/api';
import type { FileImport } from '../../../hooks/useImport';
import { InlineAlert } from '../../ui/InlineAlert';
import { useImportText } from './useImportText';

export interface PreviewProps {
  fileImport: FileImport;
  result: ImportResult;
  preview: ImportPreview;
}

/** Names the most basic cause that affects the whole file, and the setting that resolves it. */
export function ImportNotice({ fileImport, result, preview }: PreviewProps): ReactNode {
  const { t } = useTranslation();
  const { getFieldLabel } = useImportText();
  const { kind, file, settings } = fileImport;
  const [missingField] = preview.missingFields;
  const hasError = (code: ImportIssueCode): boolean =>
    result.errors.some((error) => error.code === code);
  const hasArrival =
    settings.flight !== undefined ||
    preview.columns.some(({ field }) => field === 'flightCode' || field === 'arrivalDate');

  function findCause(): 'encoding' | 'nationality' | 'column' | 'dateOrder' | 'flight' | null {
    if (file.format === 'csv' && hasError('INVALID_ENCODING')) return 'encoding';
    if (missingField) return missingField === 'nationality' ? 'nationality' : 'column';
    if (hasError('AMBIGUOUS_DATE')) return 'dateOrder';
    return kind === 'pilgrims' && !hasArrival && result.createdCount > 0 ? 'flight' : null;
  }

  const cause = findCause();
  return (
    cause && (
      <InlineAlert
        tone="warning"
        title={t(`imports.notice.${cause}.title`, {
          field: missingField && getFieldLabel(missingField),
        })}
        message={t(`imports.notice.${cause}.message`)}
      />
    )
  );
}
