import { MAX_PAGE_SIZE } from '../../server/src/rules/limits';

export interface Page<TItem> {
  items: TItem[];
  nextCursor: string | null;
}

/** Requests every page, for a list that the phone sorts or filters as a whole. */
export async function requestAllPages<TItem>(
  requestPage: (page: { cursor?: string; limit: number }) => Promise<{ data: Page<TItem> }>,
): Promise<{ data: TItem[] }> {
  const items: TItem[] = [];
  let cursor: string | undefined;
  do {
    const { data: page } = await requestPage({ cursor, limit: MAX_PAGE_SIZE });
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return { data: items };
}
