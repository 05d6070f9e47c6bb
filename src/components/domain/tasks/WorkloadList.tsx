import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Workload } from '../../../api/generated/api';
import type { TaskFilters } from '../../../domain/tasks';
import { useWorkloads } from '../../../hooks/useTasks';
import { IconTile } from '../../ui/IconTile';
import { ListItem } from '../../ui/ListItem';
import { RowGroup } from '../../ui/RowGroup';
import { SectionTitle } from '../../ui/SectionTitle';
import { StatusIndicator } from '../../ui/StatusIndicator';
import { PendingDataPlaceholder } from '../common/PendingDataPlaceholder';
import { TASK_STATUS_APPEARANCE } from './taskAppearance';

interface WorkloadListProps {
  filters: TaskFilters;
  onSelect: (assignee: Pick<Workload, 'assigneeId' | 'assigneeName'>) => void;
}

/** Open and delayed counts by person, for leads. */
export function WorkloadList({ filters, onSelect }: WorkloadListProps): ReactNode {
  const { t } = useTranslation();
  const source = useWorkloads(filters);
  if (source.data?.length === 0) return null;
  return (
    <>
      <SectionTitle title={t('tasks.byPerson')} />
      {!source.data && <PendingDataPlaceholder source={source} />}
      <RowGroup>
        {source.data?.map(({ assigneeId, assigneeName, openCount, delayedCount }) => (
          <ListItem
            key={assigneeId}
            leading={<IconTile icon="person" personName={assigneeName} />}
            title={assigneeName}
            subtitle={t('tasks.openCount', { count: openCount })}
            trailing={
              delayedCount > 0 && (
                <StatusIndicator
                  {...TASK_STATUS_APPEARANCE.delayed}
                  label={t('tasks.delayedCount', { count: delayedCount })}
                />
              )
            }
            onPress={() => onSelect({ assigneeId, assigneeName })}
          />
        ))}
        {source.loadMore && (
          <ListItem
            icon="ellipsis-horizontal"
            title={t('common.showMore')}
            onPress={source.loadMore}
          />
        )}
      </RowGroup>
    </>
  );
}
