import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TaskEvent } from '../../../api/generated/api';
import { isWaitingOp } from '../../../domain/pendingOps';
import { useRelativeDates } from '../../../hooks/useRelativeDates';
import type { TaskView } from '../../../hooks/useTasks';
import { joinLines, useFormatters } from '../../../i18n/useFormatters';
import { IconTile } from '../../ui/IconTile';
import { ListItem } from '../../ui/ListItem';
import { RowGroup } from '../../ui/RowGroup';
import { TASK_STATUS_APPEARANCE } from './taskAppearance';

function TaskEventItem({ event }: { event: TaskEvent }): ReactNode {
  const { t } = useTranslation();
  const { joinDetails } = useFormatters();
  const { formatDayAndTime } = useRelativeDates();
  const attribution = joinDetails(
    formatDayAndTime(event.at),
    event.byStaffName ?? t('tasks.dueTimePassed'),
  );
  if (event.fromStatus === event.toStatus) {
    return (
      <ListItem
        leading={<IconTile icon="chatbubble-outline" tone="neutral" />}
        title={event.comment ?? ''}
        titleVariant="body"
        subtitle={attribution}
      />
    );
  }
  return (
    <ListItem
      leading={<IconTile {...TASK_STATUS_APPEARANCE[event.toStatus]} />}
      title={t(`tasks.status.${event.toStatus}`)}
      subtitle={joinLines(event.comment, attribution)}
    />
  );
}

/** Status changes and comments, newest first. */
export function TaskTimeline({
  task,
  hasLoadFailed,
}: {
  task: TaskView;
  hasLoadFailed: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { joinDetails } = useFormatters();
  const { formatDayAndTime } = useRelativeDates();
  return (
    <RowGroup>
      {task.unlistedOps
        .map((op) => (
          <ListItem
            key={op.idempotencyKey}
            leading={<IconTile icon="cloud-upload-outline" tone="warning" />}
            title={t(`tasks.status.${op.payload.status}`)}
            subtitle={joinDetails(
              formatDayAndTime(op.createdAt),
              isWaitingOp(op) ? t('offline.notSentYet') : op.staffName,
            )}
          />
        ))
        .reverse()}
      {task.events?.map((event) => <TaskEventItem key={event.id} event={event} />).reverse()}
      {!task.events && hasLoadFailed && (
        <ListItem
          leading={<IconTile icon="cloud-offline-outline" tone="neutral" />}
          title={t('tasks.timelineUnavailable')}
          titleVariant="body"
        />
      )}
      <ListItem
        leading={<IconTile icon="add-circle-outline" tone="neutral" />}
        title={t('tasks.created')}
        subtitle={joinDetails(formatDayAndTime(task.createdAt), task.creatorName)}
      />
    </RowGroup>
  );
}
