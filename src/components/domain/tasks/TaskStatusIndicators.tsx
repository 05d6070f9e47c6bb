import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Task } from '../../../api/generated/api';
import type { Tone } from '../../../theme/colors';
import { layout } from '../../../theme/layout';
import { StatusIndicator } from '../../ui/StatusIndicator';
import { TASK_STATUS_APPEARANCE } from './taskAppearance';

/** A task's status, and "Overdue" for one that was resumed after its delay. `tone` overrides both. */
export function TaskStatusIndicators({ task, tone }: { task: Task; tone?: Tone }): ReactNode {
  const { t } = useTranslation();
  const appearance = TASK_STATUS_APPEARANCE[task.status];
  return (
    <View style={layout.tightRow}>
      <StatusIndicator
        icon={appearance.icon}
        tone={tone ?? appearance.tone}
        label={t(`tasks.status.${task.status}`)}
      />
      {task.isOverdue && task.status !== 'delayed' && (
        <StatusIndicator icon="time" tone={tone ?? 'danger'} label={t('tasks.overdue')} />
      )}
    </View>
  );
}
