import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Pilgrim } from '../../../../src/api/generated/api';
import { AdminListScreen } from '../../../../src/components/domain/admin/AdminListScreen';
import { PilgrimListItem } from '../../../../src/components/domain/pilgrims/PilgrimListItem';
import type { IconAction } from '../../../../src/components/ui/IconButton';
import { usePilgrimList } from '../../../../src/hooks/usePilgrims';
import { useSearchText } from '../../../../src/hooks/useSearchText';

function openPilgrimForm(pilgrim: Pilgrim): void {
  router.navigate(`/admin/pilgrims/${pilgrim.id}`);
}

export default function AdminPilgrimsScreen(): ReactNode {
  const { t } = useTranslation();
  const searchText = useSearchText();
  const pilgrims = usePilgrimList({ search: searchText.search });
  const importAction: IconAction = {
    icon: 'cloud-upload-outline',
    label: t('imports.pilgrims.title'),
    onPress: () => router.navigate('/admin/pilgrims/import'),
  };
  return (
    <AdminListScreen
      resource="pilgrims"
      source={pilgrims}
      searchText={searchText}
      onAdd={() => router.navigate('/admin/pilgrims/new')}
      secondaryAction={importAction}
      emptyAction={importAction}
      renderItem={(pilgrim) => (
        <PilgrimListItem pilgrim={pilgrim} showsTrip onPress={openPilgrimForm} />
      )}
    />
  );
}
