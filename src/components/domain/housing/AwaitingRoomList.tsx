import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Pilgrim } from '../../../api/generated/api';
import { usePilgrimList } from '../../../hooks/usePilgrims';
import { useSearchText } from '../../../hooks/useSearchText';
import { useFormatters } from '../../../i18n/useFormatters';
import { layout } from '../../../theme/layout';
import { AppButton } from '../../ui/AppButton';
import { ChoiceRow } from '../../ui/ChoiceRow';
import { SearchField } from '../../ui/SearchField';
import { PilgrimListItem } from '../pilgrims/PilgrimListItem';
import { LiveDataList } from './LiveDataList';

function startCheckIn(pilgrim: Pilgrim): void {
  router.navigate(`/housing/assign/${pilgrim.id}`);
}

interface AwaitingRoomListProps {
  /** Null unless several pilgrims are being selected for one room plan. */
  selectedIds: string[] | null;
  onSelectionChange: (selectedIds: string[] | null) => void;
}

/** Received pilgrims who have no room yet. */
export function AwaitingRoomList({
  selectedIds,
  onSelectionChange,
}: AwaitingRoomListProps): ReactNode {
  const { t } = useTranslation();
  const { joinDetails } = useFormatters();
  const { search, fieldProps } = useSearchText();
  const pilgrims = usePilgrimList({ status: 'received', search });

  function renderPilgrim(pilgrim: Pilgrim): ReactNode {
    if (!selectedIds) return <PilgrimListItem pilgrim={pilgrim} showsTrip onPress={startCheckIn} />;
    const { id, fullName, gender, groupName, flightCode } = pilgrim;
    const isChecked = selectedIds.includes(id);
    return (
      <ChoiceRow
        role="checkbox"
        label={fullName}
        description={joinDetails(t(`pilgrims.gender.${gender}`), groupName, flightCode)}
        isChecked={isChecked}
        onPress={() =>
          onSelectionChange(
            isChecked
              ? selectedIds.filter((selectedId) => selectedId !== id)
              : [...selectedIds, id],
          )
        }
      />
    );
  }

  return (
    <>
      <View style={layout.row}>
        <View style={layout.fill}>
          <SearchField label={t('common.search')} {...fieldProps} />
        </View>
        <AppButton
          variant="secondary"
          isCompact
          label={t(selectedIds ? 'common.cancel' : 'housing.select')}
          onPress={() => onSelectionChange(selectedIds ? null : [])}
        />
      </View>
      <LiveDataList
        source={pilgrims}
        getItemKey={(pilgrim) => pilgrim.id}
        isFiltered={search !== ''}
        empty={{
          icon: 'checkmark-done-outline',
          tone: 'success',
          title: t('housing.nobodyWaiting'),
          message: t('housing.nobodyWaitingHint'),
        }}
        renderItem={renderPilgrim}
      />
    </>
  );
}
