import type { ReactNode } from 'react';
import { Switch } from 'react-native';
import { useTheme } from '../../theme/theme';
import { spacing } from '../../theme/tokens';
import type { IconName } from './AppIcon';
import { ListItem } from './ListItem';

interface SwitchRowProps {
  label: string;
  description?: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({
  label,
  description,
  icon,
  value,
  onChange,
}: SwitchRowProps): ReactNode {
  const { colors } = useTheme();
  return (
    <ListItem
      title={label}
      subtitle={description}
      icon={icon}
      trailing={
        <Switch
          aria-label={label}
          value={value}
          onValueChange={onChange}
          hitSlop={spacing.medium}
          thumbColor={colors.onGradient}
          trackColor={{ false: colors.inputBorder, true: colors.primary }}
        />
      }
    />
  );
}
