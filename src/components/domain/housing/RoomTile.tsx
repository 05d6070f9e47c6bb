import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Room } from '../../../api/generated/api';
import { formatRatio } from '../../../i18n/numbers';
import { useFormatters } from '../../../i18n/useFormatters';
import { TONES, type Tone } from '../../../theme/colors';
import { useTheme } from '../../../theme/theme';
import { radii, spacing } from '../../../theme/tokens';
import { AppPressable } from '../../ui/AppPressable';
import { AppText } from '../../ui/AppText';
import { useHousingLabels } from './useHousingLabels';

function getRoomTone({ freeBedCount, occupants }: Room): Tone {
  if (freeBedCount === 0) return 'neutral';
  return occupants.length === 0 ? 'success' : 'warning';
}

/** A cell of the occupancy grid. Its colour repeats what its ratio says: empty, partly used or full. */
export function RoomTile({ room, onPress }: { room: Room; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { joinDetails } = useFormatters();
  const { describeOccupancy } = useHousingLabels();
  const { foreground, background } = TONES[getRoomTone(room)];
  return (
    <AppPressable
      aria-label={joinDetails(
        t('housing.roomTitle', { number: room.number }),
        describeOccupancy(room),
      )}
      onPress={onPress}
      style={[styles.tile, { backgroundColor: colors[background], borderColor: colors.border }]}
    >
      <AppText variant="code" align="center">
        {room.number}
      </AppText>
      <AppText variant="small" color={foreground} align="center">
        {t(`housing.roomGender.${room.gender}`)}
      </AppText>
      <AppText variant="smallBold" color={foreground} align="center">
        {formatRatio(room.occupants.length, room.capacity)}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingVertical: spacing.small,
    borderRadius: radii.tile,
    borderWidth: 1,
  },
});
