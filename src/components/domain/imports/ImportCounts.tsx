import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ImportResult } from '../../../api/generated/api';
import { joinLines, useFormatters } from '../../../i18n/useFormatters';
import { layout } from '../../../theme/layout';
import { AppText } from '../../ui/AppText';
import { FilterChip, FilterChipRow } from '../../ui/FilterChip';
import { StatTile } from '../../ui/StatTile';
import type { PreviewSection } from './previewSections';

interface ImportCountsProps {
  result: ImportResult;
  sections: PreviewSection[];
  section: PreviewSection;
  onSelect: (name: PreviewSection['name']) => void;
}

/** The preview's totals, and the chips that choose which rows are listed. */
export function ImportCounts({
  result,
  sections,
  section,
  onSelect,
}: ImportCountsProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const note = joinLines(
    section.name === 'absent' && t('imports.absentHint'),
    section.rows.length < section.totalCount &&
      t('imports.listTruncated', {
        shownCount: section.rows.length,
        totalCount: section.totalCount,
      }),
  );
  return (
    <>
      <View style={layout.wrappingRow}>
        <StatTile
          icon="add-circle-outline"
          label={t('imports.section.created')}
          value={result.createdCount}
        />
        <StatTile
          icon="create-outline"
          label={t('imports.section.updated')}
          value={result.updatedCount}
        />
        <StatTile
          icon="checkmark-circle-outline"
          label={t('imports.section.unchanged')}
          value={result.unchangedCount}
        />
      </View>
      <FilterChipRow>
        {sections.map(({ name, totalCount }) => (
          <FilterChip
            key={name}
            label={`${t(`imports.section.${name}`)} ${formatNumber(totalCount)}`}
            isSelected={name === section.name}
            onPress={() => onSelect(name)}
          />
        ))}
      </FilterChipRow>
      {!!note && (
        <AppText variant="caption" color="textMuted">
          {note}
        </AppText>
      )}
    </>
  );
}
