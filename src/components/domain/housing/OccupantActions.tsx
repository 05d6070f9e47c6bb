import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppButton } from '../../ui/AppButton';
import { AppText } from '../../ui/AppText';
import { StayActions, type StaySummary } from './StayActions';

/** A stay's actions on its hotel's screen, where it can also be swapped with another occupant's. */
export function OccupantActions({
  stay,
  onDone,
}: {
  stay: StaySummary;
  onDone: () => void;
}): ReactNode {
  const { t } = useTranslation();

  function startSwap(): void {
    onDone();
    router.navigate(`/housing/swap/${stay.id}?hotelId=${stay.hotelId}`);
  }

  return (
    <>
      <AppText color="textMuted">{t('housing.roomTitle', { number: stay.roomNumber })}</AppText>
      <StayActions stay={stay} onDone={onDone} />
      <AppButton
        variant="secondary"
        icon="repeat"
        label={t('housing.swap.title')}
        onPress={startSwap}
      />
    </>
  );
}
