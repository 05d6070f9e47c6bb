import type { ReactNode } from 'react';
import { AppIcon } from './AppIcon';
import { AppPressable } from './AppPressable';
import { ListItem } from './ListItem';

const ICONS = {
  radio: { checked: 'checkmark-circle', unchecked: 'ellipse-outline' },
  checkbox: { checked: 'checkbox', unchecked: 'square-outline' },
} as const;

interface ChoiceRowProps {
  label: string;
  description?: string;
  role?: keyof typeof ICONS;
  isChecked: boolean;
  onPress: () => void;
}

export function ChoiceRow({
  label,
  description,
  role = 'radio',
  isChecked,
  onPress,
}: ChoiceRowProps): ReactNode {
  const iconName = ICONS[role][isChecked ? 'checked' : 'unchecked'];
  return (
    <AppPressable role={role} aria-checked={isChecked} onPress={onPress}>
      <ListItem
        title={label}
        subtitle={description}
        trailing={
          <AppIcon name={iconName} size={24} color={isChecked ? 'primary' : 'inputBorder'} />
        }
      />
    </AppPressable>
  );
}
