import type { ViewStyle } from 'react-native';

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32, huge: 48 } as const;

export const radius = { control: 12, card: 16, headerCard: 20, sheet: 24, pill: 999 } as const;

export const sizes = {
  touchTarget: 44,
  button: 52,
  field: 56,
  tabBar: 64,
  contentMaxWidth: 640,
  dialogMaxWidth: 380,
  wideLayoutMinWidth: 1024,
  sidebarWidth: 232,
  pageMaxWidth: 1120,
  panelMaxWidth: 520,
} as const;

export const motion = {
  pressMs: 150,
  pressScale: 0.97,
  tabIndicatorMs: 180,
  menuMs: 220,
  sheetMs: 280,
  chartMs: 380,
  iosModalDismissalMs: 500,
} as const;

/** Full width on phones, a centered column on wider screens. */
export const contentColumn: ViewStyle = { width: '100%', maxWidth: sizes.contentMaxWidth, alignSelf: 'center' };

/** The content of a page beside the sidebar. Follows `contentColumn` in a style array. */
export const pageColumn: ViewStyle = { maxWidth: sizes.pageMaxWidth, paddingHorizontal: spacing.xxxl };
