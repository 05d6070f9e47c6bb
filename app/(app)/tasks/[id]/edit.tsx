import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PendingDataScreen } from '../../../../src/components/domain/common/PendingDataScreen';
import { RoleGate } from '../../../../src/components/domain/common/RoleGate';
import { TaskForm } from '../../../../src/components/domain/tasks/TaskForm';
import { useTask } from '../../../../src/hooks/useTasks';

export default function EditTaskScreen(): ReactNode {
  const { t } = useTranslation();
  const source = useTask(useLocalSearchParams<{ id: string }>().id);
  return (
    <RoleGate role="lead">
      {source.data ? (
        <TaskForm task={source.data} />
      ) : (
        <PendingDataScreen title={t('tasks.edit')} source={source} />
      )}
    </RoleGate>
  );
}
