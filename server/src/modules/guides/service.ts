import { and, eq } from 'drizzle-orm';
import { filterContains, filterEquals } from '../../db/conditions.ts';
import type { Database } from '../../db/database.ts';
import { selectPage, type Page } from '../../db/pagination.ts';
import { getOnlyRow, requireRecord } from '../../db/records.ts';
import { guides } from '../../db/schema/index.ts';
import { createNameOrder } from '../../db/sortOrders.ts';
import type { Guide, GuideInput, GuideQuery } from './schemas.ts';

export async function getGuide(db: Database, id: string): Promise<Guide> {
  return requireRecord(await db.select().from(guides).where(eq(guides.id, id)), guides, id);
}

export function listGuides(db: Database, query: GuideQuery): Promise<Page<Guide>> {
  const filter = and(
    filterContains([guides.name], query.search),
    filterEquals(guides.onDutyDate, query.onDutyDate),
  );
  return selectPage(db.select().from(guides), filter, createNameOrder(guides), query);
}

export async function createGuide(db: Database, input: GuideInput): Promise<Guide> {
  return getOnlyRow(await db.insert(guides).values(input).returning());
}
