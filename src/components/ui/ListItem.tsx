import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../theme/layout';
import { sizes, spacing } from '../../theme/tokens';
import type { TextVariant } from '../../theme/typography';
import { AppIcon, type IconName } from './AppIcon';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { IconTile } from './IconTile';

interface ListItemProps {
  title: string;
  titleVariant?: TextVariant;
  subtitle?: string;
  icon?: IconName;
  /** Replaces the icon tile. */
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => void;
  /** By default a pressable item without `trailing` has a chevron. */
  hasChevron?: boolean;
}

/** A row for a `RowGroup` or a `DataList`. */
export function ListItem({
  title,
  titleVariant = 'bodyBold',
  subtitle,
  icon,
  leading,
  trailing,
  onPress,
  hasChevron = !!onPress && !trailing,
}: ListItemProps): ReactNode {
  const Container = onPress ? AppPressable : View;
  return (
    <Container onPress={onPress} style={[layout.row, styles.item]}>
      {leading ?? (icon && <IconTile icon={icon} />)}
      <View style={layout.fill}>
        <AppText variant={titleVariant}>{title}</AppText>
        {!!subtitle && (
          <AppText variant="caption" color="textMuted">
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
      {hasChevron && <AppIcon name="chevron-forward" color="textMuted" />}
    </Container>
  );
}

const styles = StyleSheet.create({
  item: { minHeight: sizes.field, paddingVertical: spacing.medium },
});
