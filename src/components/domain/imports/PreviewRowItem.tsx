import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ImportPreviewRow } from '../../../api/generated/api';
import { joinLines, useFormatters } from '../../../i18n/useFormatters';
import { TONES, type Tone } from '../../../theme/colors';
import { useTheme } from '../../../theme/theme';
import { radii, sizes, spacing } from '../../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { IconTile } from '../../ui/IconTile';
import { ListItem } from '../../ui/ListItem';
import type { ImportText } from './useImportText';

interface PreviewRowItemProps {
  row: ImportPreviewRow;
  tone: Tone;
  importText: ImportText;
}

function RowNumberTile({ rowNumber, tone }: { rowNumber: number; tone: Tone }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View
      accessible
      aria-label={t('imports.row', { rowNumber })}
      style={[styles.tile, { backgroundColor: colors[TONES[tone].background] }]}
    >
      <AppText variant="code" color={TONES[tone].foreground}>
        {rowNumber}
      </AppText>
    </View>
  );
}

export function PreviewRowItem({ row, tone, importText }: PreviewRowItemProps): ReactNode {
  const { t } = useTranslation();
  const { joinDetails } = useFormatters();
  const { rowNumber, label, issues = [], changes = [], summary = [] } = row;
  const details = joinLines(
    ...issues.map(importText.describeIssue),
    ...changes.map(importText.describeChange),
  );
  return (
    <ListItem
      title={label || t('imports.row', { rowNumber })}
      subtitle={
        details ||
        joinDetails(...summary.map(({ field, value }) => importText.formatValue(field, value)))
      }
      leading={
        rowNumber ? (
          <RowNumberTile rowNumber={rowNumber} tone={tone} />
        ) : (
          <IconTile icon="person-outline" tone={tone} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.tight,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.icon,
  },
});
