import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../theme/ThemeContext';
import { contentColumn, sizes, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { IconButton, type IconButtonProps } from './IconButton';

export interface ScreenFrameProps {
  title?: string;
  exitIcon?: 'back' | 'close';
  background?: 'background' | 'surface';
  /** A text button at the end of the header. */
  headerAction?: ButtonProps;
  /** An icon button at the end of the header. */
  headerIconAction?: IconButtonProps;
  children: ReactNode;
}

/** The background and header of a stack screen. */
export function ScreenFrame({
  title,
  exitIcon = 'back',
  background = 'background',
  headerAction,
  headerIconAction,
  children,
}: ScreenFrameProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top, backgroundColor: colors[background] }]}>
      <View style={styles.header}>
        <IconButton
          icon={exitIcon === 'back' ? 'chevron-back' : 'close'}
          label={t(`common.${exitIcon}`)}
          onPress={() => navigation.goBack()}
        />
        {title !== undefined && (
          <AppText
            role="heading"
            variant="cardTitle"
            align="center"
            style={[styles.title, !headerAction && !headerIconAction && styles.centeredTitle]}
          >
            {title}
          </AppText>
        )}
        {headerAction && <Button {...headerAction} variant="text" size="small" style={styles.action} />}
        {headerIconAction && <IconButton {...headerIconAction} />}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: {
    ...contentColumn,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.button,
    paddingHorizontal: spacing.xs,
  },
  title: { flex: 1 },
  centeredTitle: { marginRight: sizes.touchTarget },
  action: { paddingRight: spacing.md },
});
