import { useTranslation } from 'react-i18next';
import { AMOUNT_MASK } from '../lib/money';

const MASKED_AMOUNT_PATTERN = new RegExp(`₩?${AMOUNT_MASK}원?`, 'g');

/**
 * Returns the function that words the masked amounts of `text` for screen readers, which would read out each bullet.
 * Its result is undefined for a text without a mask.
 */
export function useMaskLabel(): (text: string | undefined) => string | undefined {
  const { t } = useTranslation();
  return (text) =>
    text?.includes(AMOUNT_MASK) ? text.replace(MASKED_AMOUNT_PATTERN, t('common.hiddenAmount')) : undefined;
}
