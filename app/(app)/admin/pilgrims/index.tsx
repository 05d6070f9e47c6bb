import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppScreen } from '../../../../src/components/domain/common/AppScreen';
import { DataList } from '../../../../src/components/domain/common/DataList';
import { PilgrimListItem } from '../../../../src/components/domain/pilgrims/PilgrimListItem';
import { IconButton } from '../../../../src/components/ui/IconButton';
import { SearchField } from '../../../../src/components/ui/SearchField';
import { usePilgrimList } from '../../../../src/hooks/usePilgrims';
import { useSearchText } from '../../../../src/hooks/useSearchText';

export default function AdminPilgrimsScreen(): ReactNode {
  const { t } = useTranslation();
  const { search, fieldProps } = useSearchText();
  const pilgrims = usePilgrimList({ search });
  return (
    <AppScreen
      isScrollable={false}
      title={t('admin.pilgrims')}
      source={pilgrims}
      actions={
        <IconButton
          icon="document-attach-outline"
          label={t('imports.pilgrimsTitle')}
          onPress={() => router.navigate('/admin/pilgrims/import')}
        />
      }
    >
      <SearchField label={t('pilgrims.search')} {...fieldProps} />
      <DataList
        source={pilgrims}
        getItemKey={(pilgrim) => pilgrim.id}
        isFiltered={search !== ''}
        empty={{
          icon: 'people-outline',
          title: t('flights.noPilgrims'),
          message: t('flights.noPilgrimsHint'),
        }}
        renderItem={(pilgrim) => <PilgrimListItem pilgrim={pilgrim} showsTrip />}
      />
    </AppScreen>
  );
}
