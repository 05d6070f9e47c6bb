import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PILGRIM_STATUSES } from '../../../../server/src/rules/enums';
import { MAX_BATCH_SIZE } from '../../../../server/src/rules/limits';
import type { Pilgrim, PilgrimStatus } from '../../../api/generated/api';
import type { GroupReference } from '../../../domain/pilgrimGroups';
import {
  useCheckOutStays,
  useGroupStays,
  useReactivatePilgrims,
} from '../../../hooks/useGroupHousing';
import { useRunAction } from '../../../hooks/useRunAction';
import { joinLines, useFormatters } from '../../../i18n/useFormatters';
import { AppButton } from '../../ui/AppButton';
import { ButtonRow } from '../../ui/ButtonRow';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { InlineAlert } from '../../ui/InlineAlert';
import { useDisclosure } from '../../ui/useDisclosure';
import { startRoomPlan } from './planNavigation';

function GroupCheckOutButton({ group }: { group: GroupReference }): ReactNode {
  const { t } = useTranslation();
  const { joinDetails } = useFormatters();
  const runAction = useRunAction();
  const checkOutStays = useCheckOutStays();
  const dialog = useDisclosure();
  const stays = useGroupStays(group).data ?? [];
  const name = group.groupName;
  return (
    <>
      <AppButton
        variant="secondary"
        icon="exit-outline"
        label={t('housing.checkOut')}
        isDisabled={stays.length === 0}
        onPress={dialog.open}
      />
      {dialog.isOpen && (
        <ConfirmDialog
          title={t('housing.checkOutTitle', { name })}
          message={joinLines(
            joinDetails(
              t('pilgrims.count', { count: stays.length }),
              ...new Set(stays.map((stay) => stay.hotelName)),
            ),
            t('housing.group.checkOutMessage'),
          )}
          confirmLabel={t('housing.confirmCheckOut')}
          onConfirm={() =>
            runAction(
              () => checkOutStays(stays.map((stay) => stay.id)),
              t('housing.checkedOutToast', { name }),
            )
          }
          onClose={dialog.close}
        />
      )}
    </>
  );
}

interface GroupActionsProps {
  group: GroupReference;
  members: Pilgrim[];
}

/** The footer of a group's screen. Each action shows while it applies to a member; the first is filled. */
export function GroupActions({ group, members }: GroupActionsProps): ReactNode {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const reactivatePilgrims = useReactivatePilgrims();
  const continueDialog = useDisclosure();
  if (members.length > MAX_BATCH_SIZE) {
    return (
      <InlineAlert
        tone="warning"
        title={t('housing.batchLimit', { max: MAX_BATCH_SIZE })}
        message={t('housing.group.tooLargeHint')}
      />
    );
  }

  function listMemberIds(...statuses: PilgrimStatus[]): string[] {
    return members.filter(({ status }) => statuses.includes(status)).map(({ id }) => id);
  }

  const hasReceived = listMemberIds('received').length > 0;
  const hasHoused = listMemberIds('housed').length > 0;
  const checkedOutIds = listMemberIds('checkedOut');
  return (
    <>
      {hasReceived && (
        <AppButton
          icon="bed-outline"
          label={t(hasHoused ? 'housing.group.houseRemaining' : 'housing.group.house')}
          onPress={() =>
            startRoomPlan(listMemberIds('expected', 'received', 'checkedOut'), group.groupName)
          }
        />
      )}
      {hasHoused && (
        <ButtonRow>
          <AppButton
            variant={hasReceived ? 'secondary' : 'primary'}
            icon="swap-horizontal"
            label={t('housing.group.move')}
            onPress={() => startRoomPlan(listMemberIds(...PILGRIM_STATUSES), group.groupName)}
          />
          <GroupCheckOutButton group={group} />
        </ButtonRow>
      )}
      {checkedOutIds.length > 0 && (
        <AppButton
          variant={hasReceived || hasHoused ? 'secondary' : 'primary'}
          icon="bus-outline"
          label={t('housing.continueToNextCity')}
          onPress={continueDialog.open}
        />
      )}
      {continueDialog.isOpen && (
        <ConfirmDialog
          title={t('housing.group.continueTitle', { name: group.groupName })}
          message={joinLines(
            t('pilgrims.count', { count: checkedOutIds.length }),
            t('housing.group.continueMessage'),
          )}
          confirmLabel={t('housing.group.confirmContinue')}
          onConfirm={() =>
            runAction(() => reactivatePilgrims(checkedOutIds), t('housing.reactivated'))
          }
          onClose={continueDialog.close}
        />
      )}
    </>
  );
}
