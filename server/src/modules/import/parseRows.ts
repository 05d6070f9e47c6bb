import { ApiError } from '../../http/apiError.ts';
import { pilgrimInputSchema, type PilgrimInput } from '../pilgrims/schemas.ts';
import type { PilgrimImport, RowError } from './schemas.ts';

export const IDENTIFIER_FIELDS = ['passportNo', 'nationalId', 'cardCode'] as const;

/** Reads rows whose header holds the API's own field names. */
export function parsePilgrimRows({ rows, defaults }: PilgrimImport): {
  inputs: PilgrimInput[];
  errors: RowError[];
} {
  const [header, ...dataRows] = rows;
  if (!header || dataRows.length === 0)
    throw new ApiError('IMPORT_EMPTY', `File has no data rows: rowCount=${rows.length}`);
  const inputs: PilgrimInput[] = [];
  const errors: RowError[] = [];
  const seenIdentifiers = new Set<string>();

  for (const [rowIndex, cells] of dataRows.entries()) {
    const rowNumber = rowIndex + 2;
    const entries = header
      .map((field, columnIndex) => [field.trim(), cells[columnIndex]?.trim()] as const)
      .filter(([, cell]) => cell);
    if (entries.length === 0) continue;
    const values = Object.fromEntries(entries);
    const { data: input, error } = pilgrimInputSchema.safeParse({
      ...defaults,
      ...values,
      ...(values.birthYear && { birthYear: Number(values.birthYear) }),
      ...(values.needsWheelchair && {
        needsWheelchair: { yes: true, no: false }[values.needsWheelchair] ?? null,
      }),
    });
    if (!input) {
      const field = String(error.issues[0]?.path[0]);
      errors.push({ rowNumber, field, code: values[field] ? 'INVALID_VALUE' : 'REQUIRED' });
      continue;
    }
    const identifiers = IDENTIFIER_FIELDS.flatMap((field) => input[field] ?? []);
    const duplicateField = IDENTIFIER_FIELDS.find((field) =>
      seenIdentifiers.has(input[field] ?? ''),
    );
    if (identifiers.length === 0) errors.push({ rowNumber, field: 'passportNo', code: 'REQUIRED' });
    else if (duplicateField)
      errors.push({ rowNumber, field: duplicateField, code: 'DUPLICATE_ROW' });
    else inputs.push(input);
    for (const identifier of identifiers) seenIdentifiers.add(identifier);
  }
  return { inputs, errors };
}
