import {
  IMPORT_FIELDS,
  type ImportColumn,
  type ImportField,
  type ImportRequest,
} from '../schemas.ts';
import { toMatchKey } from './cells.ts';

const BRACKETED_HINT = /\([^()]*\)|\[[^[\]]*\]/g;
const HALF_SEPARATOR = /[/|\\\n]|\s[-–—]\s/;
const ARABIC_SCRIPT = /\p{Script_Extensions=Arabic}/gu;
const LATIN_SCRIPT = /\p{Script=Latin}/gu;
/** Ranks a match by a part of the header below a whole match of the same synonym. */
const PARTIAL_MATCH_PENALTY = 0.5;

/** Of two columns for one field, the one whose synonym is listed first wins. */
type HeaderSynonyms = Partial<Record<ImportField, string[]>>;

interface HeaderMatch {
  field: ImportField;
  /** Lower is better. */
  rank: number;
}

export interface HeaderMatcher {
  fields: ImportField[];
  matchWholeHeader: (header: string) => HeaderMatch | undefined;
  /** Also tries the header without its bracketed hint, and each half of a bilingual header. */
  matchHeader: (header: string) => HeaderMatch | undefined;
}

export function createHeaderMatcher(synonyms: HeaderSynonyms): HeaderMatcher {
  const fields = IMPORT_FIELDS.filter((field) => field in synonyms);
  const matchesByKey = new Map(
    fields.flatMap((field) =>
      (synonyms[field] ?? []).map((synonym, rank) => [toMatchKey(synonym), { field, rank }]),
    ),
  );
  const matchWholeHeader = (header: string): HeaderMatch | undefined =>
    matchesByKey.get(toMatchKey(header));

  function matchHalves(header: string): HeaderMatch | undefined {
    const halves = [
      ...header.split(HALF_SEPARATOR),
      header.replace(ARABIC_SCRIPT, ''),
      header.replace(LATIN_SCRIPT, ''),
    ];
    const [match, ...otherMatches] = halves.flatMap((half) => matchWholeHeader(half) ?? []);
    return otherMatches.every(({ field }) => field === match?.field) ? match : undefined;
  }

  function matchHeader(header: string): HeaderMatch | undefined {
    const wholeMatch = matchWholeHeader(header);
    if (wholeMatch) return wholeMatch;
    const headerWithoutHint = header.replace(BRACKETED_HINT, '');
    const match = matchWholeHeader(headerWithoutHint) ?? matchHalves(headerWithoutHint);
    return match && { ...match, rank: match.rank + PARTIAL_MATCH_PENALTY };
  }

  return { fields, matchWholeHeader, matchHeader };
}

interface ColumnAssignment {
  columnIndexesByField: Map<ImportField, number>;
  /** Fields left without a column because two columns with data have the same header. */
  duplicatedFields: ImportField[];
}

/** Gives each field at most one column: the admin's choice, or else the best match with data. */
export function assignColumns(
  columns: ImportColumn[],
  matcher: HeaderMatcher,
  columnMappings: ImportRequest['columnMappings'] = [],
): ColumnAssignment {
  const candidates = columns
    .filter(
      (column) => !columnMappings.some(({ columnIndex }) => columnIndex === column.columnIndex),
    )
    .flatMap((column) => {
      const match = matcher.matchHeader(column.header);
      return match ? { ...column, ...match } : [];
    })
    .sort(
      (first, second) => Number(!first.sample) - Number(!second.sample) || first.rank - second.rank,
    );

  const assignment: ColumnAssignment = { columnIndexesByField: new Map(), duplicatedFields: [] };
  for (const field of matcher.fields) {
    const mapping = columnMappings.findLast((candidate) => candidate.field === field);
    const [best, second] = candidates.filter((candidate) => candidate.field === field);
    if (mapping) assignment.columnIndexesByField.set(field, mapping.columnIndex);
    else if (best && second?.sample && toMatchKey(best.header) === toMatchKey(second.header))
      assignment.duplicatedFields.push(field);
    else if (best) assignment.columnIndexesByField.set(field, best.columnIndex);
  }
  return assignment;
}
