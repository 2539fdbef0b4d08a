import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { createThemedStyles } from '../../theme/ThemeContext';
import { radius, sizes, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { Touchable } from './Touchable';

interface ChoiceFieldProps<Value> extends FieldFrameProps {
  options: { value: Value; label: string }[];
  selectedValue: Value | null;
  onSelect: (value: Value) => void;
}

/** A single choice among a few short options, all of them visible. */
export function ChoiceField<Value extends string>({
  options,
  selectedValue,
  onSelect,
  ...frameProps
}: ChoiceFieldProps<Value>): ReactNode {
  const styles = useStyles();
  const isCompact = useIsCompactLayout();
  return (
    <FieldFrame {...frameProps}>
      <View role="radiogroup" aria-label={frameProps.label} style={styles.options}>
        {options.map(({ value, label }) => {
          const isSelected = value === selectedValue;
          return (
            <Touchable
              key={value}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onSelect(value)}
              style={[styles.option, isCompact && styles.fullWidthOption, isSelected && styles.selectedOption]}
            >
              <AppText
                variant="secondary"
                weight="semibold"
                align="center"
                color={isSelected ? 'onPrimary' : 'onSurfaceVariant'}
              >
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </FieldFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: {
    flexGrow: 1,
    flexBasis: '30%',
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radius.control,
    backgroundColor: colors.surfaceVariant,
  },
  fullWidthOption: { flexBasis: '100%' },
  selectedOption: { backgroundColor: colors.primary },
}));
