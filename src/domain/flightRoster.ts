import { toComparisonKey } from '../../server/src/rules/text';
import type { Pilgrim } from '../api/generated/api';
import { groupItems } from './collections';

const nameCollator = new Intl.Collator('en', { numeric: true });

/** Empty for an individual. */
export function getGroupKey(pilgrim: Pilgrim): string {
  return toComparisonKey(pilgrim.groupName) ?? '';
}

/** Groups `pilgrims` in group-name order with individuals last, and sorts each group by name. */
export function groupPilgrims(pilgrims: readonly Pilgrim[]): Map<string, Pilgrim[]> {
  const groups = [...groupItems(pilgrims, getGroupKey)].sort(
    ([firstKey], [secondKey]) =>
      Number(firstKey === '') - Number(secondKey === '') ||
      nameCollator.compare(firstKey, secondKey),
  );
  for (const [, members] of groups)
    members.sort((first, second) => nameCollator.compare(first.fullName, second.fullName));
  return new Map(groups);
}
