import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  canChangeTaskStatus,
  TASK_TRANSITIONS,
  type SelectableTaskStatus,
} from '../../../../server/src/rules/taskTransitions';
import type { Task, TaskStatus } from '../../../api/generated/api';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useRunAction } from '../../../hooks/useRunAction';
import { useCurrentStaff } from '../../../hooks/useSession';
import { useChangeTaskStatus } from '../../../hooks/useTasks';
import { AppButton, type ButtonAction } from '../../ui/AppButton';
import type { IconName } from '../../ui/AppIcon';
import { AppText } from '../../ui/AppText';
import { ButtonRow } from '../../ui/ButtonRow';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { useDisclosure } from '../../ui/useDisclosure';
import { TASK_STATUS_APPEARANCE } from './taskAppearance';

/** A status change replaces the buttons, so the second tap of a double tap would hit another one. */
const DOUBLE_TAP_INTERVAL_MS = 500;

/** The footer of Task Detail: the status changes that this person may make, and Comment. */
export function TaskActions({ task }: { task: Task }): ReactNode {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const changeTaskStatus = useChangeTaskStatus(task);
  const doneDialog = useDisclosure();
  const staff = useCurrentStaff();
  const isPermitted = staff !== null && canChangeTaskStatus(staff, task);
  const [mainStatus, ...otherStatuses] = isPermitted ? TASK_TRANSITIONS[task.status] : [];
  const hasStatusJustChanged =
    useDebouncedValue(task.status, DOUBLE_TAP_INTERVAL_MS) !== task.status;

  function saveStatus(status: TaskStatus): Promise<boolean> {
    return runAction(
      () => changeTaskStatus(status),
      t('tasks.statusSaved', { status: t(`tasks.status.${status}`) }),
    );
  }

  function getStatusAction(
    status: SelectableTaskStatus,
  ): ButtonAction & { icon: IconName; isDisabled: boolean } {
    const isResume = status === 'inProgress' && task.status !== 'pending';
    return {
      icon: TASK_STATUS_APPEARANCE[status].icon,
      label: t(`tasks.action.${isResume ? 'resume' : status}`),
      isDisabled: hasStatusJustChanged,
      onPress: status === 'done' ? doneDialog.open : () => saveStatus(status),
    };
  }

  return (
    <>
      {mainStatus && <AppButton {...getStatusAction(mainStatus)} />}
      <ButtonRow>
        {otherStatuses.map((status) => (
          <AppButton key={status} {...getStatusAction(status)} variant="secondary" isCompact />
        ))}
        <AppButton
          variant="secondary"
          isCompact
          icon="chatbubble-outline"
          label={t('tasks.comment')}
          onPress={() => router.navigate(`/tasks/${task.id}/comment`)}
        />
      </ButtonRow>
      {!isPermitted && task.status !== 'done' && (
        <AppText variant="small" color="textMuted" align="center">
          {t('tasks.statusNotPermitted')}
        </AppText>
      )}
      {doneDialog.isOpen && (
        <ConfirmDialog
          title={t('tasks.doneTitle')}
          message={t('tasks.doneMessage')}
          confirmLabel={t('tasks.action.done')}
          onConfirm={() => saveStatus('done')}
          onClose={doneDialog.close}
        />
      )}
    </>
  );
}
