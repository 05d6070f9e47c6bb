import type { ImportField, ImportIssue, IssueCode } from '../schemas.ts';

/** One row's mapped cells, and the issues found in them. */
export class TableRow {
  readonly rowNumber: number;
  readonly errors: ImportIssue[] = [];
  readonly warnings: ImportIssue[] = [];
  /** Names the row in the preview. */
  label = '';
  readonly #cellsByField: Map<ImportField, string>;

  constructor(rowNumber: number, cellsByField: Map<ImportField, string>) {
    this.rowNumber = rowNumber;
    this.#cellsByField = cellsByField;
  }

  get isValid(): boolean {
    return this.errors.length === 0;
  }

  hasColumn(field: ImportField): boolean {
    return this.#cellsByField.has(field);
  }

  /** Returns '' for an empty cell, and for a field without a column. */
  getCell(field: ImportField): string {
    return this.#cellsByField.get(field) ?? '';
  }

  /** Returns undefined, so that a cell reader can report and return in one statement. */
  addError(field: ImportField, code: IssueCode, otherRowNumber?: number): undefined {
    this.errors.push({ rowNumber: this.rowNumber, field, code, otherRowNumber });
  }

  addWarning(field: ImportField, code: IssueCode): undefined {
    this.warnings.push({ rowNumber: this.rowNumber, field, code });
  }
}
