import {
  NATIONAL_ID_PATTERN,
  normalizeIdentifier,
  PASSPORT_NO_PATTERN,
} from '../../../rules/identifiers.ts';
import { MAX_CARD_CODE_LENGTH } from '../../../rules/limits.ts';
import type { IssueCode } from '../schemas.ts';
import { hasEncodingDamage } from '../table/cells.ts';
import type { TableRow } from '../table/tableRow.ts';

export const IDENTIFIER_FIELDS = ['passportNo', 'nationalId', 'cardCode'] as const;
export type IdentifierField = (typeof IDENTIFIER_FIELDS)[number];
export type Identifiers = Partial<Record<IdentifierField, string | null>>;

const SCIENTIFIC_NOTATION = /^\d([.,]\d+E\+?|E\+)\d+$/;
const FOREIGN_NATIONAL_ID = /^(\d{13}|\d{16})$/;
/** With a valid passport in the row, these only leave the number out. */
const RECOVERABLE_CODES: IssueCode[] = ['DAMAGED_NUMBER', 'FOREIGN_NATIONAL_ID'];

/** Returns the cell in the stored form of `field`, whether or not it is valid. */
export function normalizeIdentifierCell(row: TableRow, field: IdentifierField): string {
  const text = normalizeIdentifier(row.getCell(field).replace(/^['’‘`]/, ''));
  if (field === 'cardCode' || SCIENTIFIC_NOTATION.test(text)) return text;
  const compactText = text.replaceAll(' ', '').replace(/^(\d+)[.,]0{1,2}$/, '$1');
  return field === 'nationalId' ? compactText.replace(/[-.,]/g, '') : compactText;
}

function findIssue(field: IdentifierField, value: string): IssueCode | undefined {
  if (SCIENTIFIC_NOTATION.test(value)) return 'DAMAGED_NUMBER';
  switch (field) {
    case 'passportNo':
      return PASSPORT_NO_PATTERN.test(value) ? undefined : 'INVALID_PASSPORT';
    case 'nationalId':
      if (FOREIGN_NATIONAL_ID.test(value)) return 'FOREIGN_NATIONAL_ID';
      return NATIONAL_ID_PATTERN.test(value) ? undefined : 'INVALID_NATIONAL_ID';
    case 'cardCode':
      if (hasEncodingDamage(value)) return 'INVALID_ENCODING';
      return value.length > MAX_CARD_CODE_LENGTH ? 'TOO_LONG' : undefined;
  }
}

export function readIdentifiers(row: TableRow): Identifiers {
  const identifiers: Identifiers = {};
  const filledFields = IDENTIFIER_FIELDS.filter((field) => /[^'’‘`]/.test(row.getCell(field)));
  if (filledFields.length === 0) row.addError('passportNo', 'IDENTIFIER_REQUIRED');
  for (const field of filledFields) {
    const value = normalizeIdentifierCell(row, field);
    const issueCode = findIssue(field, value);
    // A general identity column repeats the passport of a pilgrim who has no national ID.
    if (issueCode && value === identifiers.passportNo) continue;
    if (!issueCode) identifiers[field] = value;
    else if (identifiers.passportNo && RECOVERABLE_CODES.includes(issueCode))
      row.addWarning(field, issueCode);
    else row.addError(field, issueCode);
  }
  return identifiers;
}

export function getMainIdentifier({ passportNo, nationalId, cardCode }: Identifiers): string {
  return passportNo ?? nationalId ?? cardCode ?? '';
}
