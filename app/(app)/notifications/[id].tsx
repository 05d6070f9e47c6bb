import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppScreen } from '../../../src/components/domain/common/AppScreen';
import { PendingDataScreen } from '../../../src/components/domain/common/PendingDataScreen';
import { NotificationCard } from '../../../src/components/domain/notifications/NotificationCard';
import { ReadReceiptList } from '../../../src/components/domain/notifications/ReadReceiptList';
import { useNotification } from '../../../src/hooks/useNotifications';
import { useCurrentStaff } from '../../../src/hooks/useSession';

export default function NotificationDetailScreen(): ReactNode {
  const { t } = useTranslation();
  const staffId = useCurrentStaff()?.id;
  const source = useNotification(useLocalSearchParams<{ id: string }>().id);
  const notification = source.data;
  const title = t('notifications.detailTitle');
  if (!notification) return <PendingDataScreen title={title} source={source} />;
  const isSender = notification.senderId === staffId;
  return (
    <AppScreen isScrollable={!isSender} title={title} source={source}>
      {isSender ? (
        <ReadReceiptList notice={notification} />
      ) : (
        <NotificationCard notification={notification} />
      )}
    </AppScreen>
  );
}
