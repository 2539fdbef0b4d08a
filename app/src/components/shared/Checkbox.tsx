import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../theme/tokens';
import type { FontWeight } from '../../theme/fontFamilies';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface CheckboxProps {
  label: string;
  weight?: FontWeight;
  isChecked: boolean;
  onToggle: () => void;
}

export function Checkbox({ label, weight, isChecked, onToggle }: CheckboxProps): ReactNode {
  return (
    <Touchable role="checkbox" aria-checked={isChecked} onPress={onToggle} style={styles.checkbox}>
      <Icon
        name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
        size={26}
        color={isChecked ? 'primary' : 'outline'}
      />
      <AppText weight={weight}>{label}</AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  checkbox: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.button,
    paddingVertical: spacing.sm,
  },
});
