import { useLocalSearchParams } from 'expo-router';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Room } from '../../../../src/api/generated/api';
import { AppScreen } from '../../../../src/components/domain/common/AppScreen';
import { DataList } from '../../../../src/components/domain/common/DataList';
import { navigateBack } from '../../../../src/components/domain/common/navigation';
import { PendingDataScreen } from '../../../../src/components/domain/common/PendingDataScreen';
import { AppButton } from '../../../../src/components/ui/AppButton';
import { AppText } from '../../../../src/components/ui/AppText';
import { ChoiceRow } from '../../../../src/components/ui/ChoiceRow';
import { EmptyPlaceholder } from '../../../../src/components/ui/EmptyPlaceholder';
import { SearchField } from '../../../../src/components/ui/SearchField';
import {
  listHotelOccupants,
  listSwapCandidates,
  type HotelOccupant,
} from '../../../../src/domain/hotelOccupancy';
import { useHotelRooms, useSwapStays } from '../../../../src/hooks/useHousing';
import { useRunAction } from '../../../../src/hooks/useRunAction';
import { useSearchText } from '../../../../src/hooks/useSearchText';
import { useFormatters } from '../../../../src/i18n/useFormatters';
import { layout } from '../../../../src/theme/layout';

function SwapMove({ occupant, room }: { occupant: HotelOccupant; room: Room }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={layout.spreadRow}>
      <AppText color="textMuted" style={layout.shrink}>
        {occupant.fullName}
      </AppText>
      <AppText variant="bodyBold">{t('housing.swap.toRoom', { number: room.number })}</AppText>
    </View>
  );
}

/** Exchanges a pilgrim's room with that of another occupant of the hotel. */
export default function SwapRoomsScreen(): ReactNode {
  const { t } = useTranslation();
  const { joinDetails } = useFormatters();
  const { stayId, hotelId } = useLocalSearchParams<{ stayId: string; hotelId: string }>();
  const { search, fieldProps } = useSearchText();
  const source = useHotelRooms(hotelId);
  const runAction = useRunAction();
  const swapStays = useSwapStays();
  const [swapTargetStayId, setSwapTargetStayId] = useState<string | null>(null);
  const occupants = useMemo(() => listHotelOccupants(source.data ?? []), [source.data]);
  const occupant = occupants.find((other) => other.stayId === stayId);
  const swapTarget = occupants.find((other) => other.stayId === swapTargetStayId);
  const candidates = useMemo(
    () => occupant && listSwapCandidates(occupants, occupant, search),
    [occupants, occupant, search],
  );
  const title = t('housing.swap.title');
  if (!source.data) return <PendingDataScreen title={title} source={source} />;
  if (!occupant) {
    return (
      <AppScreen title={title}>
        <EmptyPlaceholder icon="repeat" tone="neutral" title={t('housing.swap.stayClosed')} />
      </AppScreen>
    );
  }

  async function confirmSwap(otherStayId: string): Promise<void> {
    if (await runAction(() => swapStays([stayId, otherStayId]), t('housing.swap.savedToast')))
      navigateBack();
  }

  return (
    <AppScreen
      isScrollable={false}
      title={title}
      subtitle={joinDetails(
        t('housing.roomTitle', { number: occupant.room.number }),
        occupant.fullName,
      )}
      source={source}
      footer={
        swapTarget && (
          <>
            <SwapMove occupant={occupant} room={swapTarget.room} />
            <SwapMove occupant={swapTarget} room={occupant.room} />
            <AppButton
              label={t('housing.swap.confirm')}
              onPress={() => confirmSwap(swapTarget.stayId)}
            />
          </>
        )
      }
    >
      <SearchField label={t('housing.swap.search')} {...fieldProps} />
      <DataList
        source={{ ...source, data: candidates }}
        getItemKey={(candidate) => candidate.stayId}
        sections={{ getKey: ({ room }) => t('housing.roomTitle', { number: room.number }) }}
        isFiltered={search !== ''}
        empty={{
          icon: 'repeat',
          title: t('housing.swap.none'),
          message: t('housing.swap.noneHint'),
        }}
        renderItem={(candidate) => (
          <ChoiceRow
            label={candidate.fullName}
            description={candidate.groupName ?? t('pilgrims.individual')}
            isChecked={candidate.stayId === swapTargetStayId}
            onPress={() => setSwapTargetStayId(candidate.stayId)}
          />
        )}
      />
    </AppScreen>
  );
}
