import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AdminListScreen } from '../../../../src/components/domain/admin/AdminListScreen';
import { RESOURCE_ICONS } from '../../../../src/components/domain/admin/resourceIcons';
import { ListItem } from '../../../../src/components/ui/ListItem';
import { useSearchText } from '../../../../src/hooks/useSearchText';
import { useTeamList } from '../../../../src/hooks/useStaff';

export default function AdminTeamsScreen(): ReactNode {
  const { t } = useTranslation();
  const searchText = useSearchText();
  const teams = useTeamList({ search: searchText.search });
  return (
    <AdminListScreen
      resource="teams"
      source={teams}
      searchText={searchText}
      onAdd={() => router.navigate('/admin/teams/new')}
      renderItem={(team) => (
        <ListItem
          icon={RESOURCE_ICONS.teams}
          title={team.name}
          subtitle={t('common.memberCount', { count: team.memberCount })}
          onPress={() => router.navigate(`/admin/teams/${team.id}`)}
        />
      )}
    />
  );
}
