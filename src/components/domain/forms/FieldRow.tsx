import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../../theme/layout';
import { spacing } from '../../../theme/tokens';

/** Puts short fields side by side with equal widths. */
export function FieldRow({ children }: PropsWithChildren): ReactNode {
  return (
    <View style={styles.row}>
      {Children.map(children, (field) => (
        <View style={layout.fill}>{field}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: spacing.gap } });
