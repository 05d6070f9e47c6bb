import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NOTIFICATION_CATEGORIES } from '../../../server/src/rules/enums';
import type { NotificationCategory } from '../../../src/api/generated/api';
import { AppScreen } from '../../../src/components/domain/common/AppScreen';
import { DataList } from '../../../src/components/domain/common/DataList';
import { NotificationItem } from '../../../src/components/domain/notifications/NotificationItem';
import { RejectedOpsItem } from '../../../src/components/domain/notifications/RejectedOpsItem';
import { AppButton } from '../../../src/components/ui/AppButton';
import { FilterChip, FilterChipRow } from '../../../src/components/ui/FilterChip';
import { IconButton } from '../../../src/components/ui/IconButton';
import { useInbox, useMarkAllRead, useUnreadCount } from '../../../src/hooks/useNotifications';
import { useRelativeDates } from '../../../src/hooks/useRelativeDates';
import { useRunAction } from '../../../src/hooks/useRunAction';
import { useHasRole } from '../../../src/hooks/useSession';

export default function NotificationsScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useRelativeDates();
  const runAction = useRunAction();
  const markAllRead = useMarkAllRead();
  const isLead = useHasRole('lead');
  const unreadCount = useUnreadCount();
  const [category, setCategory] = useState<NotificationCategory>();
  const source = useInbox(category);
  return (
    <AppScreen
      isScrollable={false}
      title={t('notifications.title')}
      subtitle={
        unreadCount > 0 ? t('notifications.unreadCount', { count: unreadCount }) : undefined
      }
      actions={
        <IconButton
          icon="checkmark-done"
          label={t('notifications.markAllRead')}
          onPress={() => void runAction(markAllRead, t('notifications.allMarkedRead'))}
        />
      }
      // Rejected ops can be listed before anything has loaded, and they have no age.
      source={source.updatedAtMs > 0 ? source : undefined}
      footer={
        isLead && (
          <AppButton
            icon="megaphone-outline"
            label={t('notifications.sendNotice')}
            onPress={() => router.navigate('/notifications/new')}
          />
        )
      }
    >
      <FilterChipRow>
        {[undefined, ...NOTIFICATION_CATEGORIES].map((chipCategory) => (
          <FilterChip
            key={chipCategory ?? 'all'}
            label={t(chipCategory ? `notifications.category.${chipCategory}` : 'common.all')}
            isSelected={chipCategory === category}
            onPress={() => setCategory(chipCategory)}
          />
        ))}
      </FilterChipRow>
      <DataList
        key={category}
        source={source}
        sections={{ getKey: (entry) => formatDay(entry.createdAt) }}
        getItemKey={(entry) => entry.key}
        renderItem={(entry) =>
          'notification' in entry ? (
            <NotificationItem notification={entry.notification} />
          ) : (
            <RejectedOpsItem key={entry.key} ops={entry.rejectedOps} />
          )
        }
        empty={{
          icon: 'notifications-outline',
          title: t(category ? 'notifications.emptyCategory' : 'notifications.empty'),
          message: t('notifications.emptyHint'),
        }}
      />
    </AppScreen>
  );
}
