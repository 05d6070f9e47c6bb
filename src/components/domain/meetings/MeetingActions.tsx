import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { MeetingStatus } from '../../../../server/src/rules/enums';
import {
  MEETING_TRANSITIONS,
  type SelectableMeetingStatus,
} from '../../../../server/src/rules/meetingRules';
import type { Meeting } from '../../../api/generated/api';
import { useChangeMeetingStatus } from '../../../hooks/useMeetings';
import { useRunAction } from '../../../hooks/useRunAction';
import { AppButton, type ButtonAction } from '../../ui/AppButton';
import type { IconName } from '../../ui/AppIcon';
import { ButtonRow } from '../../ui/ButtonRow';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { MEETING_STATUS_APPEARANCE } from './MeetingStatusIndicators';

/** The footer of Meeting Detail. Whoever can open a meeting may change its status. */
export function MeetingActions({ meeting }: { meeting: Meeting }): ReactNode {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const changeMeetingStatus = useChangeMeetingStatus(meeting.id);
  const [unconfirmedStatus, setUnconfirmedStatus] = useState<'done' | 'cancelled' | null>(null);
  const [mainStatus, ...otherStatuses] = MEETING_TRANSITIONS[meeting.status];

  function saveStatus(status: MeetingStatus): Promise<boolean> {
    return runAction(() => changeMeetingStatus(status), t('common.saved'));
  }

  function getStatusAction(status: SelectableMeetingStatus): ButtonAction & { icon: IconName } {
    return {
      icon: MEETING_STATUS_APPEARANCE[status].icon,
      label: t(`meetings.action.${status}`),
      onPress: () => (status === 'inProgress' ? saveStatus(status) : setUnconfirmedStatus(status)),
    };
  }

  return (
    <>
      {mainStatus && <AppButton {...getStatusAction(mainStatus)} />}
      <ButtonRow>
        {otherStatuses.map((status) => (
          <AppButton key={status} {...getStatusAction(status)} variant="secondary" isCompact />
        ))}
      </ButtonRow>
      {unconfirmedStatus && (
        <ConfirmDialog
          title={t(`meetings.confirmTitle.${unconfirmedStatus}`)}
          message={t(`meetings.confirmMessage.${unconfirmedStatus}`)}
          confirmLabel={t(`meetings.action.${unconfirmedStatus}`)}
          cancelLabel={t('meetings.keepStatus')}
          isDestructive={unconfirmedStatus === 'cancelled'}
          onConfirm={() => saveStatus(unconfirmedStatus)}
          onClose={() => setUnconfirmedStatus(null)}
        />
      )}
    </>
  );
}
