import type { ReactNode } from 'react';
import { Platform, Switch } from 'react-native';
import { useTheme } from '../../theme/ThemeContext';

interface ToggleProps {
  label: string;
  isOn: boolean;
  onToggle: () => void;
}

export function Toggle({ label, isOn, onToggle }: ToggleProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Switch
      aria-label={label}
      value={isOn}
      onValueChange={onToggle}
      trackColor={{ false: colors.outline, true: colors.primary }}
      thumbColor={colors.onBrand}
      {...Platform.select({ web: { activeThumbColor: colors.onBrand } })}
    />
  );
}
