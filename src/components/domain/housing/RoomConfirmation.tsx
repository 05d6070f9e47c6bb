import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { hasErrorCode } from '../../../api/errors';
import type { Pilgrim } from '../../../api/generated/api';
import type { RoomOption } from '../../../domain/roomOptions';
import { useErrorMessages } from '../../../hooks/useErrorMessages';
import { useAssignRoom } from '../../../hooks/useHousing';
import { useFormatters } from '../../../i18n/useFormatters';
import { layout } from '../../../theme/layout';
import { AppButton } from '../../ui/AppButton';
import { AppText } from '../../ui/AppText';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { InlineAlert } from '../../ui/InlineAlert';
import { useShowToast } from '../../ui/Toast';
import { useDisclosure } from '../../ui/useDisclosure';
import { navigateBack } from '../common/navigation';
import type { SelectedHotel } from './useHotelSelection';
import { useHousingLabels } from './useHousingLabels';

interface RoomConfirmationProps {
  pilgrim: Pilgrim;
  hotel: SelectedHotel;
  /** The room as it was when the user chose it; the server validates its current occupancy. */
  option: RoomOption;
  /** The stay to move; undefined for a check-in. */
  stayId: string | undefined;
}

/** The footer of the room step: the chosen room, any refusal, and the button that saves. */
export function RoomConfirmation({
  pilgrim,
  hotel,
  option: { room, refusal },
  stayId,
}: RoomConfirmationProps): ReactNode {
  const { t } = useTranslation();
  const { joinDetails } = useFormatters();
  const { describeError } = useErrorMessages();
  const { describeRefusal } = useHousingLabels();
  const showToast = useShowToast();
  const assignRoom = useAssignRoom();
  const mixedGenderDialog = useDisclosure();
  const [failureMessage, setFailureMessage] = useState<string | null>(null);

  async function saveAssignment({
    requiresSameFamily,
  }: {
    requiresSameFamily: boolean;
  }): Promise<void> {
    setFailureMessage(null);
    try {
      await assignRoom({ pilgrimId: pilgrim.id, roomId: room.id, stayId, requiresSameFamily });
      showToast(t('housing.assignedToast', { name: pilgrim.fullName, number: room.number }));
      navigateBack();
    } catch (error) {
      if (hasErrorCode(error, 'FAMILY_MISMATCH')) mixedGenderDialog.open();
      else setFailureMessage(describeError(error));
    }
  }

  const alertTitle = refusal ? describeRefusal(refusal) : failureMessage;
  return (
    <>
      {alertTitle !== null && <InlineAlert tone="danger" title={alertTitle} />}
      <View style={layout.spreadRow}>
        <AppText color="textMuted" style={layout.shrink}>
          {joinDetails(hotel.name, t(`housing.cityName.${hotel.city}`))}
        </AppText>
        <AppText variant="bodyBold">{t('housing.roomTitle', { number: room.number })}</AppText>
      </View>
      <AppButton
        label={t(stayId ? 'housing.confirmMove' : 'housing.confirmCheckIn')}
        isDisabled={refusal !== null}
        onPress={() => saveAssignment({ requiresSameFamily: true })}
      />
      {mixedGenderDialog.isOpen && (
        <ConfirmDialog
          title={t('housing.mixedGenderTitle')}
          message={t('housing.mixedGenderMessage', { name: pilgrim.fullName, number: room.number })}
          confirmLabel={t('housing.mixedGenderConfirm')}
          onConfirm={() => saveAssignment({ requiresSameFamily: false })}
          onClose={mixedGenderDialog.close}
        />
      )}
    </>
  );
}
