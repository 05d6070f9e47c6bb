import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TaskSummary } from '../../../src/api/generated/api';
import { AppScreen } from '../../../src/components/domain/common/AppScreen';
import { PendingDataPlaceholder } from '../../../src/components/domain/common/PendingDataPlaceholder';
import { KindChart } from '../../../src/components/domain/tasks/KindChart';
import { StatusChart } from '../../../src/components/domain/tasks/StatusChart';
import { TaskFilterBar } from '../../../src/components/domain/tasks/TaskFilterBar';
import { useNoTasksPlaceholder } from '../../../src/components/domain/tasks/useNoTasksPlaceholder';
import {
  useFilterDescription,
  useRouteTaskFilters,
} from '../../../src/components/domain/tasks/useTaskFilters';
import { WorkloadList } from '../../../src/components/domain/tasks/WorkloadList';
import { EmptyPlaceholder, NoMatchPlaceholder } from '../../../src/components/ui/EmptyPlaceholder';
import { IconButton } from '../../../src/components/ui/IconButton';
import { SectionTitle } from '../../../src/components/ui/SectionTitle';
import { SummaryCard } from '../../../src/components/ui/SummaryCard';
import { useDisclosure } from '../../../src/components/ui/useDisclosure';
import type { TaskFilters } from '../../../src/domain/tasks';
import { useHasRole } from '../../../src/hooks/useSession';
import { useTaskSummary } from '../../../src/hooks/useTasks';

function TaskReport({
  summary,
  filters,
}: {
  summary: TaskSummary;
  filters: TaskFilters;
}): ReactNode {
  const { t } = useTranslation();
  const isLead = useHasRole('lead');
  const { isNarrowed } = useFilterDescription(filters);
  const noTasksPlaceholder = useNoTasksPlaceholder();
  const { completionPercent, countByStatus, totalCount } = summary;

  function openTasks(addedFilters: TaskFilters): void {
    router.navigate({ pathname: '/tasks/filtered', params: { ...filters, ...addedFilters } });
  }

  if (completionPercent === null) {
    return isNarrowed ? <NoMatchPlaceholder /> : <EmptyPlaceholder {...noTasksPlaceholder} />;
  }
  return (
    <>
      <SummaryCard
        title={t('tasks.completion')}
        badge={{
          icon: 'checkmark',
          label: t('tasks.doneOfTotal', { doneCount: countByStatus.done, totalCount }),
        }}
        headline={`${completionPercent}%`}
        count={countByStatus.done}
        totalCount={totalCount}
      />
      <SectionTitle title={t('tasks.byStatus')} />
      <StatusChart summary={summary} onSelect={(status) => openTasks({ status })} />
      <SectionTitle title={t('tasks.byKind')} />
      <KindChart summary={summary} onSelect={(kind) => openTasks({ kind })} />
      {isLead && <WorkloadList filters={filters} onSelect={openTasks} />}
    </>
  );
}

export default function TaskDashboardScreen(): ReactNode {
  const { t } = useTranslation();
  const [filters, setFilters] = useState(useRouteTaskFilters());
  const { label } = useFilterDescription(filters);
  const filterBar = useDisclosure();
  const source = useTaskSummary(filters);
  return (
    <AppScreen
      title={t('tasks.dashboard')}
      subtitle={label}
      actions={
        <IconButton
          icon="options-outline"
          variant={filterBar.isOpen ? 'filled' : 'outlined'}
          label={t('tasks.filters')}
          onPress={filterBar.isOpen ? filterBar.close : filterBar.open}
        />
      }
      source={source}
    >
      {filterBar.isOpen && <TaskFilterBar filters={filters} onChange={setFilters} />}
      {source.data ? (
        <TaskReport summary={source.data} filters={filters} />
      ) : (
        <PendingDataPlaceholder source={source} />
      )}
    </AppScreen>
  );
}
