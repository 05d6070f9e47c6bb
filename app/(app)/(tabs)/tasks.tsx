import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppScreen } from '../../../src/components/domain/common/AppScreen';
import { TaskFilterBar } from '../../../src/components/domain/tasks/TaskFilterBar';
import { TaskList } from '../../../src/components/domain/tasks/TaskList';
import { IconButton } from '../../../src/components/ui/IconButton';
import type { TaskFilters } from '../../../src/domain/tasks';
import { useCurrentStaff, useHasRole } from '../../../src/hooks/useSession';
import { useOpenTaskCounts, useTaskList } from '../../../src/hooks/useTasks';
import { useFormatters } from '../../../src/i18n/useFormatters';

export default function TasksScreen(): ReactNode {
  const { t } = useTranslation();
  const { joinDetails } = useFormatters();
  const isLead = useHasRole('lead');
  const staffId = useCurrentStaff()?.id;
  const [filters, setFilters] = useState<TaskFilters>(isLead ? {} : { assigneeId: staffId });
  const source = useTaskList(filters);
  const counts = useOpenTaskCounts(filters.assigneeId);
  return (
    <AppScreen
      isTabScreen
      isScrollable={false}
      title={t('tasks.title')}
      subtitle={
        counts &&
        joinDetails(
          t('tasks.openCount', { count: counts.openCount }),
          t('tasks.delayedCount', { count: counts.delayedCount }),
        )
      }
      actions={
        <>
          <IconButton
            icon="pie-chart-outline"
            label={t('tasks.dashboard')}
            onPress={() =>
              router.navigate({ pathname: '/tasks/dashboard', params: { ...filters } })
            }
          />
          {isLead && (
            <IconButton
              variant="filled"
              icon="add"
              label={t('tasks.create')}
              onPress={() => router.navigate('/tasks/new')}
            />
          )}
        </>
      }
      source={source}
    >
      <TaskFilterBar filters={filters} onChange={setFilters} />
      <TaskList key={JSON.stringify(filters)} source={source} filters={filters} />
    </AppScreen>
  );
}
