import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppScreen } from '../../../src/components/domain/common/AppScreen';
import { CountBadge } from '../../../src/components/ui/CountBadge';
import { IconTile } from '../../../src/components/ui/IconTile';
import { ListItem } from '../../../src/components/ui/ListItem';
import { RowGroup } from '../../../src/components/ui/RowGroup';
import { SectionTitle } from '../../../src/components/ui/SectionTitle';
import { useUnreadCount } from '../../../src/hooks/useNotifications';
import { usePendingOps } from '../../../src/hooks/usePendingOps';
import { useCurrentStaff, useHasRole } from '../../../src/hooks/useSession';
import { useFormatters } from '../../../src/i18n/useFormatters';

export default function MoreScreen(): ReactNode {
  const { t } = useTranslation();
  const { joinDetails } = useFormatters();
  const staff = useCurrentStaff();
  const isAdmin = useHasRole('admin');
  const { waitingOps, otherOwnersOps, unreadableOpIds } = usePendingOps();
  const unreadCount = useUnreadCount();
  return (
    <AppScreen isTabScreen title={t('settings.more')}>
      <RowGroup>
        {staff && (
          <ListItem
            leading={<IconTile icon="person" personName={staff.name} />}
            title={staff.name}
            subtitle={joinDetails(t(`common.role.${staff.role}`), staff.teamName)}
          />
        )}
      </RowGroup>
      <SectionTitle title={t('settings.fieldWork')} />
      <RowGroup>
        <ListItem
          icon="bed-outline"
          title={t('housing.title')}
          onPress={() => router.navigate('/housing')}
        />
        <ListItem
          icon="notifications-outline"
          title={t('notifications.title')}
          trailing={<CountBadge count={unreadCount} />}
          hasChevron
          onPress={() => router.navigate('/notifications')}
        />
        <ListItem
          icon="cloud-upload-outline"
          title={t('offline.title')}
          trailing={
            <CountBadge
              count={waitingOps.length + otherOwnersOps.length + unreadableOpIds.length}
            />
          }
          hasChevron
          onPress={() => router.navigate('/waiting-changes')}
        />
      </RowGroup>
      <SectionTitle title={t('settings.manage')} />
      <RowGroup>
        {isAdmin && (
          <ListItem
            icon="server-outline"
            title={t('admin.title')}
            onPress={() => router.navigate('/admin')}
          />
        )}
        <ListItem
          icon="settings-outline"
          title={t('settings.title')}
          onPress={() => router.navigate('/settings')}
        />
      </RowGroup>
    </AppScreen>
  );
}
