import { router } from 'expo-router';

/** The route parameters of both steps of a plan. `pilgrimIds` is comma-separated. */
export type PlanRouteParams = { pilgrimIds: string; groupName?: string };

export function startRoomPlan(pilgrimIds: string[], groupName?: string): void {
  const params: PlanRouteParams = { pilgrimIds: pilgrimIds.join(','), groupName };
  router.navigate({ pathname: '/housing/plan', params });
}

/** Leaves both the plan and the hotel step beneath it. */
export function finishRoomPlan(): void {
  if (router.canDismiss()) router.dismiss(2);
  else router.replace('/housing');
}
