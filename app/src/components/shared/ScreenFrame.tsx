import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../theme/ThemeContext';
import { contentColumn, sizes, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { IconButton } from './IconButton';

export interface ScreenFrameProps {
  title?: string;
  exitIcon?: 'back' | 'close';
  background?: 'background' | 'surface' | 'literatureSurface';
  /** A text button at the end of the header. */
  headerAction?: ButtonProps;
  /** Icon buttons at the end of the header. */
  headerIcons?: ReactNode;
  children: ReactNode;
}

/** The background and header of a stack screen. */
export function ScreenFrame({
  title,
  exitIcon = 'back',
  background = 'background',
  headerAction,
  headerIcons,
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
            style={[styles.title, !headerAction && !headerIcons && styles.centeredTitle]}
          >
            {title}
          </AppText>
        )}
        {headerAction && <Button {...headerAction} variant="text" size="small" style={styles.action} />}
        {headerIcons ? <View style={styles.icons}>{headerIcons}</View> : null}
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
  icons: { flexDirection: 'row', marginLeft: 'auto' },
  action: { paddingRight: spacing.md },
});
