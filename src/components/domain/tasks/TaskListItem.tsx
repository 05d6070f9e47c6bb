import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Task } from '../../../api/generated/api';
import { useRelativeDates } from '../../../hooks/useRelativeDates';
import { useFormatters } from '../../../i18n/useFormatters';
import { layout } from '../../../theme/layout';
import { AppText } from '../../ui/AppText';
import { StatusIndicator } from '../../ui/StatusIndicator';
import { SurfaceCard } from '../../ui/SurfaceCard';
import { TaskStatusIndicators } from './TaskStatusIndicators';

export function TaskListItem({ task }: { task: Task }): ReactNode {
  const { t } = useTranslation();
  const { joinDetails } = useFormatters();
  const { formatDayAndTime } = useRelativeDates();
  return (
    <SurfaceCard onPress={() => router.navigate(`/tasks/${task.id}`)}>
      <View style={layout.row}>
        <View style={layout.fill}>
          <AppText variant="bodyBold" numberOfLines={3}>
            {task.title}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {joinDetails(t(`tasks.kind.${task.kind}`), task.assigneeName)}
          </AppText>
        </View>
        {task.priority === 'high' && (
          <StatusIndicator icon="flag" tone="warning" label={t('tasks.priority.high')} />
        )}
      </View>
      <View style={layout.spreadRow}>
        <TaskStatusIndicators task={task} />
        <AppText variant="caption" color="textMuted">
          {t('tasks.due', { time: formatDayAndTime(task.dueAt) })}
        </AppText>
      </View>
    </SurfaceCard>
  );
}
