import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Pilgrim } from '../../../api/generated/api';
import { usePilgrimList } from '../../../hooks/usePilgrims';
import { useSearchText } from '../../../hooks/useSearchText';
import { SearchField } from '../../ui/SearchField';
import { DataList } from '../common/DataList';
import { PilgrimListItem } from '../pilgrims/PilgrimListItem';

function startCheckIn(pilgrim: Pilgrim): void {
  router.navigate(`/housing/assign/${pilgrim.id}`);
}

/** Received pilgrims who have no room yet. */
export function AwaitingRoomList(): ReactNode {
  const { t } = useTranslation();
  const { search, fieldProps } = useSearchText();
  const pilgrims = usePilgrimList({ status: 'received', search });
  return (
    <>
      <SearchField label={t('pilgrims.search')} {...fieldProps} />
      <DataList
        source={pilgrims}
        getItemKey={(pilgrim) => pilgrim.id}
        isFiltered={search !== ''}
        empty={{
          icon: 'checkmark-done-outline',
          tone: 'success',
          title: t('housing.nobodyWaiting'),
          message: t('housing.nobodyWaitingHint'),
        }}
        renderItem={(pilgrim) => (
          <PilgrimListItem pilgrim={pilgrim} showsTrip onPress={startCheckIn} />
        )}
      />
    </>
  );
}
