import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { getFontFamily } from '../../theme/fontFamilies';
import { radius, sizes } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const KEY_HEIGHT = 62;
const SHORT_SCREEN_HEIGHT = 700;

interface Key {
  label: string;
  /** Drawn instead of the label. */
  icon?: IconName;
  onPress: () => void;
}

interface KeypadProps {
  /** Ten digits in reading order. */
  digits: string[];
  /** The key at the bottom left. */
  extraKey?: Key;
  isDisabled?: boolean;
  onDigit: (digit: string) => void;
  onDelete: () => void;
}

export function Keypad({ digits, extraKey, isDisabled = false, onDigit, onDelete }: KeypadProps): ReactNode {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const keyStyle = [styles.key, { height: height < SHORT_SCREEN_HEIGHT ? sizes.touchTarget : KEY_HEIGHT }];
  const color = isDisabled ? 'disabled' : 'onSurface';

  const digitKeys = digits.map((digit): Key => ({ label: digit, onPress: () => onDigit(digit) }));
  const deleteKey: Key = { label: t('common.deleteDigit'), icon: 'backspace-outline', onPress: onDelete };
  const keys = [...digitKeys.slice(0, -1), extraKey, ...digitKeys.slice(-1), deleteKey];
  return (
    <View style={styles.keypad}>
      {keys.map((key, index) =>
        key ? (
          <Touchable key={index} aria-label={key.label} disabled={isDisabled} onPress={key.onPress} style={keyStyle}>
            {key.icon ? (
              <Icon name={key.icon} size={26} color={color} />
            ) : (
              <AppText variant="question" color={color} style={styles.digit}>
                {key.label}
              </AppText>
            )}
          </Touchable>
        ) : (
          <View key={index} style={keyStyle} />
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: { flexDirection: 'row', flexWrap: 'wrap' },
  key: { width: '33.33%', alignItems: 'center', justifyContent: 'center', borderRadius: radius.control },
  digit: { fontFamily: getFontFamily('en', 'regular') },
});
