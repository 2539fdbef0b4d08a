import type { FontWeight } from './fontFamilies';

interface TextRole {
  style: { fontSize: number; lineHeight: number; letterSpacing?: number };
  weight: FontWeight;
  /** Caps the system's text scaling for text that is already large or has a fixed frame. */
  maxScale: number;
}

export const TEXT_VARIANTS = {
  display: { style: { fontSize: 38, lineHeight: 46, letterSpacing: -1 }, weight: 'semibold', maxScale: 1 },
  screenTitle: { style: { fontSize: 29, lineHeight: 36, letterSpacing: -0.6 }, weight: 'semibold', maxScale: 1.2 },
  question: { style: { fontSize: 25, lineHeight: 33, letterSpacing: -0.4 }, weight: 'semibold', maxScale: 1.4 },
  section: { style: { fontSize: 20, lineHeight: 26 }, weight: 'semibold', maxScale: 1.6 },
  cardTitle: { style: { fontSize: 17, lineHeight: 23 }, weight: 'semibold', maxScale: 1.8 },
  literatureTitle: { style: { fontSize: 30, lineHeight: 40 }, weight: 'regular', maxScale: 1.3 },
  literature: { style: { fontSize: 18, lineHeight: 29 }, weight: 'regular', maxScale: 2 },
  article: { style: { fontSize: 16, lineHeight: 26 }, weight: 'regular', maxScale: 2 },
  body: { style: { fontSize: 16, lineHeight: 23 }, weight: 'regular', maxScale: 2 },
  numeral: { style: { fontSize: 16, lineHeight: 22 }, weight: 'regular', maxScale: 1.3 },
  secondary: { style: { fontSize: 14, lineHeight: 20 }, weight: 'regular', maxScale: 2 },
  caption: { style: { fontSize: 13, lineHeight: 18 }, weight: 'regular', maxScale: 2 },
  badge: { style: { fontSize: 12, lineHeight: 16 }, weight: 'semibold', maxScale: 2 },
  tab: { style: { fontSize: 11, lineHeight: 14 }, weight: 'semibold', maxScale: 1.3 },
  // Four tabs and the action button leave no room to scale; iOS enlarges a tab on a long press.
  tabBar: { style: { fontSize: 11, lineHeight: 15 }, weight: 'semibold', maxScale: 1 },
} satisfies Record<string, TextRole>;

export type TextVariant = keyof typeof TEXT_VARIANTS;
