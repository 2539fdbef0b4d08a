import { use } from 'react';
import { I18nContext } from 'react-i18next';
import { AMOUNT_MASK } from '../lib/money';
import { useAreAmountsHidden } from './useAreAmountsHidden';

const MASKED_AMOUNT_PATTERN = new RegExp(`₩?${AMOUNT_MASK}원?`, 'g');

/** Undefined for a text without a mask. */
type GetMaskLabel = (text: string | undefined) => string | undefined;

/**
 * While amounts are hidden, returns the function that words the masked amounts of `text` for screen readers, which
 * would read out each bullet.
 */
export function useMaskLabel(): GetMaskLabel | null {
  if (!useAreAmountsHidden()) {
    return null;
  }
  const { i18n } = use(I18nContext);
  return (text) =>
    text?.includes(AMOUNT_MASK) ? text.replace(MASKED_AMOUNT_PATTERN, i18n.t('common.hiddenAmount')) : undefined;
}
