import { eq, getTableColumns, isNull } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { selectPage, type Page, type PageQuery, type SortOrder } from '../../db/pagination.ts';
import { requireRecord } from '../../db/records.ts';
import { issues, pilgrims, staff } from '../../db/schema/index.ts';
import { createIdSortKey } from '../../db/sortOrders.ts';
import { timestampSchema } from '../../http/fieldSchemas.ts';
import type { Issue } from './schemas.ts';

const newestFirst: SortOrder<Issue> = {
  keys: [
    {
      expression: issues.reportedAt,
      schema: timestampSchema,
      getValue: (issue) => issue.reportedAt,
    },
    createIdSortKey(issues),
  ],
  isDescending: true,
};

function selectIssues(db: Database) {
  return db
    .select({
      ...getTableColumns(issues),
      pilgrimName: pilgrims.fullName,
      reportedByName: staff.name,
    })
    .from(issues)
    .innerJoin(pilgrims, eq(pilgrims.id, issues.pilgrimId))
    .innerJoin(staff, eq(staff.id, issues.reportedBy));
}

export async function getIssue(db: Database, id: string): Promise<Issue> {
  return requireRecord(await selectIssues(db).where(eq(issues.id, id)), issues, id);
}

export function listOpenIssues(db: Database, query: PageQuery): Promise<Page<Issue>> {
  return selectPage(selectIssues(db), isNull(issues.resolvedAt), newestFirst, query);
}
