import { router } from 'expo-router';

/** The route parameters of both steps of a plan. `pilgrimIds` is comma-separated. */
export type PlanRouteParams = { pilgrimIds: string; groupName?: string };

export function startRoomPlan(pilgrimIds: string[], groupName?: string): void {
  const params: PlanRouteParams = { pilgrimIds: pilgrimIds.join(','), groupName };
  router.navigate({ pathname: '/housing/plan', params });
}

/** `planSavedAt` changes whenever a plan for the selected pilgrims is saved. */
export type HousingRouteParams = { planSavedAt?: string };

/** Leaves both the plan and the hotel step. A plan without `groupName` began as a selection in Housing. */
export function finishRoomPlan(groupName: string | undefined): void {
  if (!groupName) {
    const params: HousingRouteParams = { planSavedAt: String(Date.now()) };
    router.dismissTo({ pathname: '/housing', params });
  } else if (router.canDismiss()) router.dismiss(2);
  else router.replace('/housing');
}
