import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppScreen } from '../../../src/components/domain/common/AppScreen';
import { TaskList } from '../../../src/components/domain/tasks/TaskList';
import {
  useFilterDescription,
  useRouteTaskFilters,
} from '../../../src/components/domain/tasks/useTaskFilters';
import { useTaskList } from '../../../src/hooks/useTasks';

/** The tasks behind one count of the Task Dashboard. */
export default function FilteredTasksScreen(): ReactNode {
  const { t } = useTranslation();
  const filters = useRouteTaskFilters();
  const { label } = useFilterDescription(filters);
  const source = useTaskList(filters);
  return (
    <AppScreen isScrollable={false} title={t('tasks.title')} subtitle={label} source={source}>
      <TaskList source={source} filters={filters} />
    </AppScreen>
  );
}
