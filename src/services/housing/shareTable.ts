import type { FileSharing } from '../../adapters/fileSharing';
import type { Language } from '../../api/generated/api';
import { buildCsvText } from '../../domain/csv';
import { isRtlLanguage } from '../../domain/preferences';
import { lightColors } from '../../theme/colors';

/** A file name has at most 255 bytes, and a character takes up to 4. */
const MAX_FILE_NAME_LENGTH = 60;

export type ShareFormat = 'pdf' | 'csv';

export interface TableDocument {
  language: Language;
  title: string;
  subtitle: string;
  columnTitles: string[];
  /** A PDF keeps the rows of a section on one page. */
  sections: string[][][];
}

const PRINT_STYLES = `
  @page { margin: 14mm 12mm; }
  body { margin: 0; font: 10pt/1.45 system-ui, sans-serif; color: ${lightColors.text}; }
  h1 { margin: 0; font-size: 17pt; color: ${lightColors.primary}; }
  p { margin: 2pt 0 12pt; color: ${lightColors.textMuted}; }
  table { width: 100%; border-collapse: collapse; }
  th, td { padding: 3pt 5pt; text-align: start; vertical-align: top; overflow-wrap: break-word; }
  th { border-bottom: 1.5pt solid ${lightColors.primary}; font-size: 9pt; }
  tbody { break-inside: avoid; border-bottom: 0.5pt solid ${lightColors.inputBorder}; }
  td:first-child { font-weight: bold; white-space: nowrap; }`;

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** `<bdi>` gives each cell its own direction, so that room 101-A does not print as A-101. */
function buildRowHtml(cells: string[], cellTag: 'th' | 'td'): string {
  const cellsHtml = cells.map((cell) => `<${cellTag}><bdi>${escapeHtml(cell)}</bdi></${cellTag}>`);
  return `<tr>${cellsHtml.join('')}</tr>`;
}

function buildTableHtml({
  language,
  title,
  subtitle,
  columnTitles,
  sections,
}: TableDocument): string {
  const bodiesHtml = sections.map(
    (rows) => `<tbody>${rows.map((cells) => buildRowHtml(cells, 'td')).join('')}</tbody>`,
  );
  return `<!DOCTYPE html>
<html lang="${language}" dir="${isRtlLanguage(language) ? 'rtl' : 'ltr'}">
<head><meta charset="utf-8"><title>${escapeHtml(title)}</title><style>${PRINT_STYLES}</style></head>
<body>
<h1>${escapeHtml(title)}</h1>
<p>${escapeHtml(subtitle)}</p>
<table><thead>${buildRowHtml(columnTitles, 'th')}</thead>${bodiesHtml.join('')}</table>
</body>
</html>`;
}

/** Keeps only letters and digits, so that a title cannot form a path or an extension. */
function buildFileName(title: string): string {
  const words = title.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  return [...words.join('-')].slice(0, MAX_FILE_NAME_LENGTH).join('');
}

export function shareTable(
  fileSharing: FileSharing,
  table: TableDocument,
  format: ShareFormat,
): Promise<void> {
  const fileName = buildFileName(table.title);
  return format === 'pdf'
    ? fileSharing.sharePdf(fileName, buildTableHtml(table))
    : fileSharing.shareCsv(fileName, buildCsvText([table.columnTitles, ...table.sections.flat()]));
}
