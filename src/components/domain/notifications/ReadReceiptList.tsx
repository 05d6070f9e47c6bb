import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Notification } from '../../../api/generated/api';
import { useReadReceipts } from '../../../hooks/useNotifications';
import { IconTile } from '../../ui/IconTile';
import { ListItem } from '../../ui/ListItem';
import { SummaryCard } from '../../ui/SummaryCard';
import { DataList } from '../common/DataList';
import { NotificationCard } from './NotificationCard';

/** A notice as its sender sees it: with how many have read it, and who has not. */
export function ReadReceiptList({ notice }: { notice: Notification }): ReactNode {
  const { t } = useTranslation();
  const source = useReadReceipts(notice.id);
  const receipts = source.data;
  return (
    <DataList
      source={{ ...source, data: receipts?.unreadStaff }}
      header={
        <>
          <NotificationCard notification={notice} />
          {receipts && (
            <SummaryCard
              title={t('notifications.readBy')}
              count={receipts.readCount}
              totalCount={receipts.recipientCount}
            />
          )}
        </>
      }
      sections={{ getKey: () => t('notifications.notReadYet') }}
      getItemKey={(member) => member.id}
      renderItem={({ name, teamName }) => (
        <ListItem
          leading={<IconTile icon="person" personName={name} />}
          title={name}
          subtitle={teamName ?? undefined}
        />
      )}
      empty={
        receipts?.recipientCount === 0
          ? { icon: 'people-outline', tone: 'neutral', title: t('notifications.noRecipients') }
          : { icon: 'checkmark-done-outline', tone: 'success', title: t('notifications.readByAll') }
      }
    />
  );
}
