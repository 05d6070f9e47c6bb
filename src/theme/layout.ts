import { StyleSheet } from 'react-native';
import { spacing } from './tokens';

/** The arrangements that most components need. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  column: { gap: spacing.gap },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  indicatorColumn: { alignItems: 'flex-end', gap: spacing.tight },
  tightRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.gap },
  spreadRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.small,
  },
});
