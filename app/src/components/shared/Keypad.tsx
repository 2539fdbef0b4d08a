import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { radius, sizes } from '../../theme/tokens';
import { getFontFamily } from '../../theme/fontFamilies';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const KEY_HEIGHT = 62;
const SHORT_SCREEN_HEIGHT = 700;

interface KeypadProps {
  /** Ten digits in reading order. */
  digits: string[];
  /** The key at the bottom left, such as `00`. */
  extraKey?: string;
  isDisabled?: boolean;
  onKeyPress: (digits: string) => void;
  onDelete: () => void;
}

export function Keypad({ digits, extraKey = '', isDisabled = false, onKeyPress, onDelete }: KeypadProps): ReactNode {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const keyStyle = [styles.key, { height: height < SHORT_SCREEN_HEIGHT ? sizes.touchTarget : KEY_HEIGHT }];
  const keys = [...digits.slice(0, -1), extraKey, ...digits.slice(-1)];
  const color = isDisabled ? 'disabled' : 'onSurface';
  return (
    <View style={styles.keypad}>
      {keys.map((key) =>
        key === '' ? (
          <View key={key} style={keyStyle} />
        ) : (
          <Touchable key={key} aria-label={key} disabled={isDisabled} onPress={() => onKeyPress(key)} style={keyStyle}>
            <AppText variant="question" color={color} style={styles.digit}>
              {key}
            </AppText>
          </Touchable>
        ),
      )}
      <Touchable aria-label={t('common.deleteDigit')} disabled={isDisabled} onPress={onDelete} style={keyStyle}>
        <Icon name="backspace-outline" size={24} color={color} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: { flexDirection: 'row', flexWrap: 'wrap' },
  key: { width: '33.33%', alignItems: 'center', justifyContent: 'center', borderRadius: radius.control },
  digit: { fontFamily: getFontFamily('en', 'regular') },
});
