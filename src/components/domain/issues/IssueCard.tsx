import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Issue, IssueCategory } from '../../../api/generated/api';
import { useRelativeDates } from '../../../hooks/useRelativeDates';
import { useFormatters } from '../../../i18n/useFormatters';
import { layout } from '../../../theme/layout';
import { AppButton } from '../../ui/AppButton';
import { AppText } from '../../ui/AppText';
import { ButtonRow } from '../../ui/ButtonRow';
import { StatusIndicator, type StatusAppearance } from '../../ui/StatusIndicator';
import { SurfaceCard } from '../../ui/SurfaceCard';

const CATEGORY_APPEARANCE: Record<IssueCategory, StatusAppearance> = {
  medical: { icon: 'medkit', tone: 'danger' },
  missingPerson: { icon: 'search', tone: 'danger' },
  documents: { icon: 'document-text', tone: 'warning' },
  baggage: { icon: 'briefcase', tone: 'warning' },
  other: { icon: 'alert-circle', tone: 'neutral' },
};

export function IssueCard({
  issue,
  onResolve,
}: {
  issue: Issue;
  onResolve: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { joinDetails } = useFormatters();
  const { formatRecentTime } = useRelativeDates();
  return (
    <SurfaceCard>
      <View style={layout.row}>
        <View style={layout.fill}>
          <AppText variant="bodyBold">{issue.pilgrimName}</AppText>
          <AppText variant="caption" color="textMuted">
            {joinDetails(formatRecentTime(issue.reportedAt), issue.reportedByName)}
          </AppText>
        </View>
        <StatusIndicator
          {...CATEGORY_APPEARANCE[issue.category]}
          label={t(`issues.category.${issue.category}`)}
        />
      </View>
      <AppText>{joinDetails(issue.note)}</AppText>
      <ButtonRow>
        <AppButton
          variant="secondary"
          isCompact
          icon="person-outline"
          label={t('issues.openPilgrim')}
          onPress={() => router.navigate(`/pilgrims/${issue.pilgrimId}`)}
        />
        <AppButton
          variant="secondary"
          isCompact
          icon="checkmark-done"
          label={t('issues.resolve')}
          onPress={onResolve}
        />
      </ButtonRow>
    </SurfaceCard>
  );
}
