import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AdminListScreen } from '../../../../src/components/domain/admin/AdminListScreen';
import { IconTile } from '../../../../src/components/ui/IconTile';
import { ListItem } from '../../../../src/components/ui/ListItem';
import { StatusIndicator } from '../../../../src/components/ui/StatusIndicator';
import { useSearchText } from '../../../../src/hooks/useSearchText';
import { useStaffList } from '../../../../src/hooks/useStaff';
import { joinLines, useFormatters } from '../../../../src/i18n/useFormatters';

export default function AdminStaffScreen(): ReactNode {
  const { t } = useTranslation();
  const { joinDetails } = useFormatters();
  const searchText = useSearchText();
  const staff = useStaffList({ search: searchText.search });
  return (
    <AdminListScreen
      resource="staff"
      source={staff}
      searchText={searchText}
      onAdd={() => router.navigate('/admin/staff/new')}
      renderItem={(member) => (
        <ListItem
          leading={
            <IconTile
              icon="person-outline"
              personName={member.name}
              tone={member.active ? 'primary' : 'neutral'}
            />
          }
          title={member.name}
          subtitle={joinLines(
            joinDetails(t(`common.role.${member.role}`), member.teamName),
            member.active && member.mustChangePassword && t('auth.temporaryPassword'),
          )}
          trailing={
            !member.active && (
              <StatusIndicator
                icon="ban-outline"
                tone="neutral"
                label={t('admin.staff.deactivated')}
              />
            )
          }
          onPress={() => router.navigate(`/admin/staff/${member.id}`)}
        />
      )}
    />
  );
}
