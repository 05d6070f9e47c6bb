import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { AdminListScreen } from '../../../../src/components/domain/admin/AdminListScreen';
import { RESOURCE_ICONS } from '../../../../src/components/domain/admin/resourceIcons';
import { ListItem } from '../../../../src/components/ui/ListItem';
import { useGuideList } from '../../../../src/hooks/useAdminRecords';
import { useSearchText } from '../../../../src/hooks/useSearchText';
import { joinLines, useFormatters } from '../../../../src/i18n/useFormatters';

export default function AdminGuidesScreen(): ReactNode {
  const { formatDate, joinDetails } = useFormatters();
  const searchText = useSearchText();
  const guides = useGuideList({ search: searchText.search });
  return (
    <AdminListScreen
      resource="guides"
      source={guides}
      searchText={searchText}
      onAdd={() => router.navigate('/admin/guides/new')}
      renderItem={(guide) => (
        <ListItem
          icon={RESOURCE_ICONS.guides}
          title={guide.name}
          subtitle={joinLines(formatDate(guide.onDutyDate, 'fullDate'), joinDetails(guide.phone))}
          onPress={() => router.navigate(`/admin/guides/${guide.id}`)}
        />
      )}
    />
  );
}
