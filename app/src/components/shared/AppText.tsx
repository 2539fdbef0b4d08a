import { Children, isValidElement, type ReactNode } from 'react';
import { Platform, StyleSheet, Text, type TextProps } from 'react-native';
import { useLanguage } from '../../hooks/useLanguage';
import { useMaskLabel } from '../../hooks/useMaskLabel';
import type { Language } from '../../lib/language';
import type { ColorName } from '../../theme/colors';
import { useTheme } from '../../theme/ThemeContext';
import { getFontFamily, type FontWeight } from '../../theme/fontFamilies';
import { TEXT_VARIANTS, type TextVariant } from '../../theme/typography';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: 'center' | 'right';
  /** The language of the text, where it may differ from the app's. */
  language?: Language;
}

export function AppText({
  variant = 'body',
  color = 'onSurface',
  weight,
  align,
  language,
  style,
  ...props
}: AppTextProps): ReactNode {
  const { colors } = useTheme();
  const textRole = TEXT_VARIANTS[variant];
  const appLanguage = useLanguage();
  const getMaskLabel = useMaskLabel();
  const fontFamily = getFontFamily(language ?? appLanguage, weight ?? textRole.weight);
  return (
    <Text
      maxFontSizeMultiplier={textRole.maxScale}
      aria-label={getMaskLabel?.(getText(props.children))}
      accessibilityLanguage={language}
      {...Platform.select({ web: { lang: language } })}
      lineBreakStrategyIOS="hangul-word"
      style={[styles.text, textRole.style, { fontFamily, color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}

/** Includes nested texts, which a screen reader reads as part of the outer one. */
function getText(children: ReactNode): string {
  return Children.toArray(children)
    .map((child) => {
      if (isValidElement<{ children?: ReactNode }>(child)) {
        return getText(child.props.children);
      }
      return typeof child === 'object' ? '' : child;
    })
    .join('');
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, ...Platform.select({ web: { wordBreak: 'keep-all' } }) },
});
