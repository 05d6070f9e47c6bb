import type { IssueInput } from '../../src/modules/issues/schemas.ts';
import { reportIssue } from '../../src/modules/issues/service.ts';
import type { PilgrimRow } from '../../src/modules/pilgrims/queries.ts';
import type { Staff } from '../../src/modules/staff/schemas.ts';
import type { ServiceContext } from '../../src/runtime.ts';
import { createRandomSource } from './random.ts';

const ISSUES: IssueInput[] = [
  {
    category: 'medical',
    note: 'Diabetic. Insulin is in the checked baggage and is needed before the bus leaves.',
  },
  {
    category: 'baggage',
    note: 'One blue suitcase did not arrive. A report is filed at the baggage desk.',
  },
  { category: 'documents', note: 'The name on the visa is spelled differently from the passport.' },
];

export async function seedIssues(
  context: ServiceContext,
  seededStaff: Staff[],
  seededPilgrims: PilgrimRow[],
): Promise<void> {
  const random = createRandomSource(7);
  const receivedPilgrims = seededPilgrims.filter((pilgrim) => pilgrim.receivedAt !== null);
  for (const issue of ISSUES) {
    const pilgrim = random.pickItem(receivedPilgrims);
    const actor = { ...random.pickItem(seededStaff), sessionId: '' };
    await reportIssue(
      { ...context, now: pilgrim.receivedAt ?? context.now, actor, idempotencyKey: undefined },
      pilgrim.id,
      issue,
    );
  }
}
