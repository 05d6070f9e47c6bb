import type { Staff } from '../../src/modules/staff/schemas.ts';
import { markOverdueTasks } from '../../src/modules/tasks/overdue.ts';
import { changeTaskStatus, commentOnTask, createTask } from '../../src/modules/tasks/service.ts';
import type { TaskKind, TaskPriority, TaskStatus } from '../../src/rules/enums.ts';
import type { ServiceContext } from '../../src/runtime.ts';
import { addHours, buildActorContext, getTestAccount } from './actors.ts';
import { createRandomSource } from './random.ts';

interface TaskScenario {
  title: string;
  kind: TaskKind;
  dueInHours: number;
  priority?: TaskPriority;
  description?: string;
  /** The status changes that the assignee has made. */
  statuses?: TaskStatus[];
  leadComment?: string;
}

const COMPLETED: TaskStatus[] = ['inProgress', 'done'];

// prettier-ignore
const SUPERVISOR_SCENARIOS: TaskScenario[] = [
  { title: 'Confirm buses for XY207', kind: 'program', dueInHours: -0.5, priority: 'high', statuses: ['inProgress'], description: 'Ten buses for 420 pilgrims from Lahore. Two must have a wheelchair lift.', leadComment: 'Ask the operator to hold the buses at gate 4.' },
  { title: 'Inspect the caterer’s kitchen', kind: 'companyEvaluation', dueInHours: 5, statuses: ['inProgress'], description: 'Check cold storage and the staff’s health cards.' },
  { title: 'Deliver the arrivals list', kind: 'hajjAffairsOffice', dueInHours: 22 },
  { title: 'Count the spare wheelchairs', kind: 'internal', dueInHours: 48, priority: 'low', statuses: ['suspended'] },
  { title: 'Brief the night shift', kind: 'internal', dueInHours: 72 },
  { title: 'Hand out water at the Hajj Terminal', kind: 'program', dueInHours: -1, statuses: COMPLETED },
];

// prettier-ignore
const COLLEAGUE_SCENARIOS: TaskScenario[] = [
  { title: 'Collect room keys at Ajyad Towers', kind: 'program', dueInHours: -2, priority: 'high' },
  { title: 'تسليم كشوف التسكين لمكتب شؤون الحجاج', kind: 'hajjAffairsOffice', dueInHours: -1.5 },
  { title: 'Rate the bus company’s punctuality', kind: 'companyEvaluation', dueInHours: 8, statuses: ['inProgress'] },
  { title: 'Book Rawdah visits for the Konya groups', kind: 'program', dueInHours: 26, statuses: ['inProgress'] },
  { title: 'Arrange meals for the Kano flight', kind: 'program', dueInHours: 6, statuses: ['inProgress'] },
  { title: 'Renew the apron passes', kind: 'internal', dueInHours: 96 },
  { title: 'Escort the Dhaka groups to their hotel', kind: 'program', dueInHours: -3, statuses: COMPLETED },
  { title: 'Tag the baggage of XY590', kind: 'program', dueInHours: -2, statuses: COMPLETED },
  { title: 'Welcome the Istanbul flight', kind: 'program', dueInHours: -1, statuses: COMPLETED },
  { title: 'Inspect the lifts at Dar Al Safwa', kind: 'companyEvaluation', dueInHours: 2, statuses: COMPLETED },
  { title: 'Charge the handheld scanners', kind: 'internal', dueInHours: 1, statuses: COMPLETED },
  { title: 'Report yesterday’s arrivals', kind: 'hajjAffairsOffice', dueInHours: -3, statuses: COMPLETED },
];

async function seedTask(
  context: ServiceContext,
  { dueInHours, statuses = [], leadComment, priority = 'normal', ...fields }: TaskScenario,
  lead: Staff,
  assignee: Staff,
): Promise<void> {
  const dueAt = addHours(context.now, dueInHours);
  const taskId = await createTask(buildActorContext(context, lead, 26), {
    ...fields,
    priority,
    dueAt,
    assigneeId: assignee.id,
  });
  for (const [index, status] of statuses.entries()) {
    await changeTaskStatus(buildActorContext(context, assignee, 5 - index), taskId, { status });
  }
  if (leadComment) await commentOnTask(buildActorContext(context, lead, 2), taskId, leadComment);
  if (dueAt < context.now) {
    await markOverdueTasks({ ...context, now: new Date(dueAt.getTime() + 1) }, taskId);
  }
}

export async function seedTasks(context: ServiceContext, seededStaff: Staff[]): Promise<void> {
  const lead = getTestAccount(seededStaff, 'lead');
  const supervisor = getTestAccount(seededStaff, 'supervisor');
  const colleagues = seededStaff.filter((member) => member !== supervisor);
  const { pickItem } = createRandomSource(4);
  for (const scenario of SUPERVISOR_SCENARIOS) await seedTask(context, scenario, lead, supervisor);
  for (const scenario of COLLEAGUE_SCENARIOS) {
    const isLeadsOwn = scenario.kind === 'companyEvaluation';
    await seedTask(context, scenario, lead, isLeadsOwn ? lead : pickItem(colleagues));
  }
}
