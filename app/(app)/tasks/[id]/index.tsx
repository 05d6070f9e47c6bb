import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppScreen } from '../../../../src/components/domain/common/AppScreen';
import { EditAndDeleteButtons } from '../../../../src/components/domain/common/EditAndDeleteButtons';
import { PendingDataScreen } from '../../../../src/components/domain/common/PendingDataScreen';
import { TaskActions } from '../../../../src/components/domain/tasks/TaskActions';
import { TaskStatusIndicators } from '../../../../src/components/domain/tasks/TaskStatusIndicators';
import { TaskTimeline } from '../../../../src/components/domain/tasks/TaskTimeline';
import { AppText } from '../../../../src/components/ui/AppText';
import { DetailRow } from '../../../../src/components/ui/DetailRow';
import { GradientCard } from '../../../../src/components/ui/GradientCard';
import { RowGroup } from '../../../../src/components/ui/RowGroup';
import { SectionTitle } from '../../../../src/components/ui/SectionTitle';
import { SurfaceCard } from '../../../../src/components/ui/SurfaceCard';
import { useRelativeDates } from '../../../../src/hooks/useRelativeDates';
import { useHasRole } from '../../../../src/hooks/useSession';
import { useDeleteTask, useTask } from '../../../../src/hooks/useTasks';

export default function TaskDetailScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDayAndTime } = useRelativeDates();
  const { id } = useLocalSearchParams<{ id: string }>();
  const isLead = useHasRole('lead');
  const deleteTask = useDeleteTask();
  const source = useTask(id);
  const task = source.data;
  if (!task) return <PendingDataScreen title={t('tasks.detailTitle')} source={source} />;
  return (
    <AppScreen
      title={t('tasks.detailTitle')}
      source={source}
      actions={
        isLead && (
          <EditAndDeleteButtons
            deleteTitle={t('tasks.deleteTitle')}
            deleteMessage={t('tasks.deleteMessage')}
            onEdit={() => router.navigate(`/tasks/${id}/edit`)}
            onDelete={() => deleteTask(id)}
          />
        )
      }
      footer={<TaskActions task={task} />}
    >
      <GradientCard>
        <AppText variant="caption" color="onGradient">
          {t(`tasks.kind.${task.kind}`)}
        </AppText>
        <AppText role="heading" variant="heading" color="onGradient">
          {task.title}
        </AppText>
        <TaskStatusIndicators task={task} tone="onGradient" />
      </GradientCard>
      {task.description !== '' && (
        <SurfaceCard>
          <AppText selectable>{task.description}</AppText>
        </SurfaceCard>
      )}
      <RowGroup>
        <DetailRow label={t('tasks.field.assignee')} value={task.assigneeName} />
        <DetailRow label={t('tasks.field.dueAt')} value={formatDayAndTime(task.dueAt)} />
        <DetailRow label={t('tasks.field.priority')} value={t(`tasks.priority.${task.priority}`)} />
      </RowGroup>
      <SectionTitle title={t('tasks.timeline')} />
      <TaskTimeline task={task} hasLoadFailed={!!source.error} />
    </AppScreen>
  );
}
