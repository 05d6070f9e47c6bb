import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatRatio } from '../../../i18n/numbers';
import { layout } from '../../../theme/layout';
import { AppIcon } from '../../ui/AppIcon';
import { AppText } from '../../ui/AppText';

/** One icon per bed, filled where it is taken, followed by the ratio. */
export function BedIcons({
  occupantCount,
  capacity,
}: {
  occupantCount: number;
  capacity: number;
}): ReactNode {
  return (
    <View style={layout.spreadRow}>
      <View style={layout.tightRow}>
        {Array.from({ length: capacity }, (_, bedIndex) =>
          bedIndex < occupantCount ? (
            <AppIcon key={bedIndex} name="bed" size={22} color="textMuted" />
          ) : (
            <AppIcon key={bedIndex} name="bed-outline" size={22} color="primary" />
          ),
        )}
      </View>
      <AppText variant="code">{formatRatio(occupantCount, capacity)}</AppText>
    </View>
  );
}
