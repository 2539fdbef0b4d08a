import { type ReactNode, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { useAreAmountsHidden } from '../../hooks/useAreAmountsHidden';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useLanguage } from '../../hooks/useLanguage';
import { readAmountText, regroupAmountText } from '../../lib/amountInput';
import { AMOUNT_MASK } from '../../lib/money';
import type { GoalTexts } from '../../lib/retirement';
import { getFontFamily } from '../../theme/fontFamilies';
import { createThemedStyles, useTheme } from '../../theme/ThemeContext';
import { radius, sizes, spacing } from '../../theme/tokens';
import { TEXT_VARIANTS } from '../../theme/typography';
import { AppText } from '../shared/AppText';
import { ErrorText } from '../shared/ErrorText';
import { Slider, type SliderRange } from '../shared/Slider';
import { Touchable } from '../shared/Touchable';

const MAX_TEXT_LENGTH = 20;
const INPUT_FRAME_WIDTH = 156;

interface GoalFieldProps {
  control: Control<GoalTexts>;
  name: keyof GoalTexts;
  unit: string;
  /** Of the slider. A typed value may lie outside it. */
  range: SliderRange;
  validate: (text: string) => string | undefined;
}

/** One number of the goal, set by typing or with a slider. A hidden amount is masked until the member edits it. */
export function GoalField({ control, name, unit, range, validate }: GoalFieldProps): ReactNode {
  const { t } = useTranslation();
  const { scheme } = useTheme();
  const styles = useStyles();
  const isCompact = useIsCompactLayout();
  const fontFamily = getFontFamily(useLanguage(), 'semibold');
  const areAmountsHidden = useAreAmountsHidden();
  const [isFocused, setIsFocused] = useState(false);
  const [revealedBy, setRevealedBy] = useState<'press' | 'slider' | null>(null);
  const { field, fieldState } = useController({ control, name, rules: { validate } });
  const label = t(`retirement.fields.${name}`);
  const errorMessage = fieldState.error?.message;
  const isMasked = areAmountsHidden && name !== 'targetAge' && revealedBy === null;
  const changeText = (text: string): void => field.onChange(regroupAmountText(text));

  function handleSlide(value: number): void {
    setRevealedBy(revealedBy ?? 'slider');
    changeText(String(value));
  }

  return (
    <View style={styles.field}>
      <View style={isCompact ? styles.stackedHeader : styles.header}>
        <AppText variant="secondary" color="onSurfaceVariant">
          {label}
        </AppText>
        <View
          style={[
            styles.frame,
            !isCompact && styles.narrowFrame,
            isFocused && styles.focused,
            errorMessage !== undefined && styles.invalid,
          ]}
        >
          {isMasked ? (
            <Touchable
              aria-label={`${label}, ${AMOUNT_MASK}`}
              onPress={() => setRevealedBy('press')}
              style={styles.mask}
            >
              <AppText weight="semibold" align="right">
                {AMOUNT_MASK}
              </AppText>
            </Touchable>
          ) : (
            <TextInput
              aria-label={label}
              inputMode="numeric"
              returnKeyType="done"
              autoFocus={revealedBy === 'press'}
              selectTextOnFocus
              autoComplete="off"
              keyboardAppearance={scheme}
              maxLength={MAX_TEXT_LENGTH}
              maxFontSizeMultiplier={TEXT_VARIANTS.section.maxScale}
              value={field.value}
              onChangeText={changeText}
              onFocus={() => setIsFocused(true)}
              onBlur={() => setIsFocused(false)}
              style={[styles.input, { fontFamily }]}
            />
          )}
          <AppText variant="secondary" color="onSurfaceVariant" style={styles.unit}>
            {unit}
          </AppText>
        </View>
      </View>
      {errorMessage !== undefined && <ErrorText message={errorMessage} />}
      <Slider
        label={t('retirement.slider', { label })}
        value={Number(readAmountText(field.value))}
        valueText={isMasked ? t('common.hiddenAmount') : `${field.value} ${unit}`}
        range={range}
        onChange={handleSlide}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { paddingTop: spacing.xs },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: spacing.sm },
  stackedHeader: { gap: spacing.xs },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingRight: spacing.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  narrowFrame: { width: INPUT_FRAME_WIDTH },
  focused: { borderColor: colors.primary, outlineStyle: 'solid', outlineWidth: 1, outlineColor: colors.primary },
  invalid: { borderColor: colors.error, outlineColor: colors.error },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.sm,
    fontSize: TEXT_VARIANTS.body.style.fontSize,
    textAlign: 'right',
    color: colors.onSurface,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  mask: { flex: 1, justifyContent: 'center', minHeight: sizes.touchTarget },
  unit: { flexShrink: 0 },
}));
