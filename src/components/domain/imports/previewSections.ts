import type { ImportPreviewRow, ImportResult } from '../../../api/generated/api';
import { countIssueRows } from '../../../services/import/importRequest';
import type { Tone } from '../../../theme/colors';

export interface PreviewSection {
  name: 'errors' | 'warnings' | 'created' | 'updated' | 'absent' | 'unchanged';
  tone: Tone;
  /** The server lists only the first rows of a long section. */
  rows: ImportPreviewRow[];
  totalCount: number;
}

/** Returns the non-empty sections, those that need attention first. */
export function listPreviewSections(result: ImportResult | undefined): PreviewSection[] {
  if (!result?.preview) return [];
  const { preview } = result;
  const sections: PreviewSection[] = [
    {
      name: 'errors',
      tone: 'danger',
      rows: preview.errorRows,
      totalCount: countIssueRows(result.errors),
    },
    {
      name: 'warnings',
      tone: 'warning',
      rows: preview.warningRows,
      totalCount: countIssueRows(result.warnings),
    },
    {
      name: 'created',
      tone: 'success',
      rows: preview.createdRows,
      totalCount: result.createdCount,
    },
    {
      name: 'updated',
      tone: 'primary',
      rows: preview.updatedRows,
      totalCount: result.updatedCount,
    },
    { name: 'absent', tone: 'warning', rows: preview.absentRows, totalCount: preview.absentCount },
    {
      name: 'unchanged',
      tone: 'neutral',
      rows: preview.unchangedRows,
      totalCount: result.unchangedCount,
    },
  ];
  return sections.filter((section) => section.totalCount > 0);
}
