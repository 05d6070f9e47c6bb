import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Pilgrim } from '../../../api/generated/api';
import { getCountryNames } from '../../../i18n/countries';
import { useFormatters } from '../../../i18n/useFormatters';
import { layout } from '../../../theme/layout';
import { AppText } from '../../ui/AppText';
import { GradientCard } from '../../ui/GradientCard';
import { IconTile } from '../../ui/IconTile';
import { StatusIndicator } from '../../ui/StatusIndicator';
import { PILGRIM_STATUS_APPEARANCE } from './pilgrimAppearance';

export function PilgrimCard({ pilgrim }: { pilgrim: Pilgrim }): ReactNode {
  const { t } = useTranslation();
  const { language, joinDetails } = useFormatters();
  return (
    <GradientCard>
      <View style={layout.row}>
        <IconTile icon="person" tone="onGradient" personName={pilgrim.fullName} />
        <View style={layout.fill}>
          <AppText role="heading" variant="heading" color="onGradient">
            {pilgrim.fullName}
          </AppText>
          <AppText variant="caption" color="onGradient">
            {joinDetails(
              getCountryNames(language)[pilgrim.nationality],
              t(`pilgrims.gender.${pilgrim.gender}`),
              pilgrim.birthYear !== null && t('pilgrims.born', { year: pilgrim.birthYear }),
            )}
          </AppText>
        </View>
      </View>
      <View style={layout.wrappingRow}>
        <StatusIndicator
          icon={PILGRIM_STATUS_APPEARANCE[pilgrim.status].icon}
          tone="onGradient"
          label={t(`pilgrims.status.${pilgrim.status}`)}
        />
        {pilgrim.groupName !== null && (
          <StatusIndicator
            icon="people-outline"
            tone="onGradient"
            label={joinDetails(pilgrim.groupName)}
          />
        )}
      </View>
    </GradientCard>
  );
}
