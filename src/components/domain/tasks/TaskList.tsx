import type { ReactNode } from 'react';
import type { Task } from '../../../api/generated/api';
import type { TaskFilters } from '../../../domain/tasks';
import type { DataSource } from '../../../hooks/useApiQuery';
import { DataList } from '../common/DataList';
import { TaskListItem } from './TaskListItem';
import { useNoTasksPlaceholder } from './useNoTasksPlaceholder';
import { useFilterDescription } from './useTaskFilters';

export function TaskList({
  source,
  filters,
}: {
  source: DataSource<Task[]>;
  filters: TaskFilters;
}): ReactNode {
  const { isNarrowed } = useFilterDescription(filters);
  const noTasksPlaceholder = useNoTasksPlaceholder();
  return (
    <DataList
      source={source}
      itemLayout="cards"
      getItemKey={(task) => task.id}
      renderItem={(task) => <TaskListItem task={task} />}
      isFiltered={isNarrowed}
      empty={noTasksPlaceholder}
    />
  );
}
