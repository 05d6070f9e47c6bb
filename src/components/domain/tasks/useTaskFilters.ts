import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { TASK_KINDS, TASK_STATUSES } from '../../../../server/src/rules/enums';
import type { TaskFilters } from '../../../domain/tasks';
import { useCurrentStaff } from '../../../hooks/useSession';
import { useFormatters } from '../../../i18n/useFormatters';

/** Reads the filters that another screen passed as route parameters. */
export function useRouteTaskFilters(): TaskFilters {
  const params = useLocalSearchParams<Partial<Record<keyof TaskFilters, string>>>();
  return {
    kind: TASK_KINDS.find((kind) => kind === params.kind),
    status: TASK_STATUSES.find((status) => status === params.status),
    assigneeId: params.assigneeId,
    assigneeName: params.assigneeName,
  };
}

interface FilterDescription {
  isOwnList: boolean;
  /** True if anything narrows the list beyond Mine or All. */
  isNarrowed: boolean;
  label: string;
}

export function useFilterDescription({
  kind,
  status,
  assigneeId,
  assigneeName,
}: TaskFilters): FilterDescription {
  const { t } = useTranslation();
  const { joinDetails } = useFormatters();
  const isOwnList = assigneeId === useCurrentStaff()?.id;
  return {
    isOwnList,
    isNarrowed: !!kind || !!status || (!!assigneeId && !isOwnList),
    label: joinDetails(
      isOwnList ? t('tasks.myTasks') : (assigneeName ?? t('tasks.allTasks')),
      kind && t(`tasks.kind.${kind}`),
      status && t(`tasks.status.${status}`),
    ),
  };
}
