import { MAX_NAME_LENGTH } from '../../../rules/limits.ts';
import type { ImportField, ImportRequest, UnknownValue } from '../schemas.ts';
import { hasEncodingDamage, type FindValue } from './cells.ts';
import type { TableRow } from './tableRow.ts';

export interface ValueResolver {
  /**
   * Looks `text` (by default the cell) up with `findValue`, then through the admin's mappings.
   * Returns undefined for empty text, and for an unknown value, which is an error of `row`.
   */
  resolveValue: <TValue>(
    row: TableRow,
    field: ImportField,
    findValue: FindValue<TValue>,
    text?: string,
  ) => TValue | undefined;
  listUnknownValues: () => UnknownValue[];
}

function toValueKey(field: ImportField, value: string): string {
  return `${field}:${value.toLowerCase()}`;
}

export function createValueResolver({ valueMappings = [] }: ImportRequest): ValueResolver {
  const mappedValuesByKey = new Map(
    valueMappings.map(({ field, value, mappedValue }) => [toValueKey(field, value), mappedValue]),
  );
  const unknownValuesByKey = new Map<string, UnknownValue>();
  return {
    resolveValue(row, field, findValue, text = row.getCell(field)) {
      if (text === '') return undefined;
      if (text.length > MAX_NAME_LENGTH) return row.addError(field, 'TOO_LONG');
      // Different words can be damaged into the same text, so damaged text is never mapped.
      if (hasEncodingDamage(text)) return row.addError(field, 'INVALID_ENCODING');
      const knownValue = findValue(text);
      if (knownValue !== undefined) return knownValue;

      const key = toValueKey(field, text);
      const unknownValue = unknownValuesByKey.get(key) ?? { field, value: text, rowCount: 0 };
      unknownValuesByKey.set(key, { ...unknownValue, rowCount: unknownValue.rowCount + 1 });
      return findValue(mappedValuesByKey.get(key) ?? '') ?? row.addError(field, 'UNKNOWN_VALUE');
    },
    listUnknownValues: () => [...unknownValuesByKey.values()],
  };
}
