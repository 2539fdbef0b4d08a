import type { Page } from '@playwright/test';
import { TEXT_VARIANTS } from '../../app/src/theme/typography';

const FONT_SCALE = 2;

/** react-native-web always reports a font scale of 1, so the served bundle is edited to report a phone's. */
export async function overrideFontScale(page: Page): Promise<void> {
  // On the context, so that a scenario's `page.unrouteAll` keeps it.
  await page.context().route('**/_expo/static/js/**', async (route) => {
    const response = await route.fetch();
    const bundle = await response.text();
    await route.fulfill({ response, body: bundle.replaceAll('fontScale:1,', `fontScale:${FONT_SCALE},`) });
  });
}

/** Enlarges the text on screen as a phone would: by FONT_SCALE, up to each variant's limit. */
export async function enlargeText(page: Page): Promise<void> {
  const variants = Object.values(TEXT_VARIANTS).map(({ style, maxScale }) => ({
    ...style,
    scale: Math.min(FONT_SCALE, maxScale),
  }));
  const rules = variants.map(
    ({ fontSize, lineHeight, scale }) => `
      [style*="font-size: ${fontSize}px"][style*="line-height: ${lineHeight}px"] {
        font-size: ${fontSize * scale}px !important;
        line-height: ${lineHeight * scale}px !important;
      }`,
  );
  // An input has no inline font size, so each gets the largest that one reaches on a phone.
  const { style, maxScale } = TEXT_VARIANTS.section;
  const inputRule = `input, textarea { font-size: ${style.fontSize * maxScale}px !important; }`;
  await page.addStyleTag({ content: [...rules, inputRule].join('') });
}
