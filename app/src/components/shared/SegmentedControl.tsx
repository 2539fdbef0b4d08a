import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/ThemeContext';
import { radius, sizes, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  options: { value: Value; label: string }[];
  selectedValue: Value | null;
  onSelect: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  options,
  selectedValue,
  onSelect,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {options.map(({ value, label }) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onSelect(value)}
            style={styles.segment}
          >
            <View style={[styles.label, isSelected && styles.selectedLabel]}>
              <AppText
                variant="secondary"
                weight={isSelected ? 'semibold' : 'regular'}
                color={isSelected ? 'onSurface' : 'onSurfaceVariant'}
              >
                {label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.control,
    backgroundColor: colors.surfaceVariant,
  },
  segment: { flexGrow: 1, minHeight: sizes.touchTarget, padding: spacing.xs },
  label: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.control - spacing.xs,
  },
  selectedLabel: { backgroundColor: colors.surface },
}));
