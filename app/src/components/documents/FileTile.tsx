import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { createThemedStyles, useTheme } from '../../theme/ThemeContext';
import { radius, sizes, spacing } from '../../theme/tokens';
import { Icon } from '../shared/Icon';
import { Touchable } from '../shared/Touchable';

interface FileTileProps {
  fileName: string;
  /** A page is a third of a row. An ID card takes a whole row. */
  shape?: 'page' | 'card';
  isRemoving?: boolean;
  onRemove?: () => void;
  children: ReactNode;
}

/** The frame of a thumbnail, with its remove button. */
export function FileTile({
  fileName,
  shape = 'page',
  isRemoving = false,
  onRemove,
  children,
}: FileTileProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={[styles.tile, styles[shape]]}>
      {children}
      {onRemove && (
        <Touchable
          aria-label={t('documents.remove', { fileName })}
          disabled={isRemoving}
          onPress={onRemove}
          style={styles.removeButton}
        >
          <View style={styles.removeIcon}>
            {isRemoving ? (
              <ActivityIndicator color={colors.surface} aria-hidden />
            ) : (
              <Icon name="close" size={16} color="surface" />
            )}
          </View>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: colors.border,
  },
  page: { width: '31.4%', maxWidth: 132, aspectRatio: 0.87 },
  card: { width: '100%', maxWidth: sizes.dialogMaxWidth, aspectRatio: 1.586, alignSelf: 'center' },
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'flex-end',
    padding: spacing.xs,
  },
  removeIcon: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.onSurfaceVariant,
  },
}));
