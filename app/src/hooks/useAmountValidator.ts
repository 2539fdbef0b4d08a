import { useTranslation } from 'react-i18next';
import { type AmountRules, findAmountProblem } from '../lib/amountInput';

/** Returns the function that words what is wrong with an amount field's text; it fits react-hook-form's `validate`. */
export function useAmountValidator(rules: AmountRules = {}): (text: string) => string | undefined {
  const { t } = useTranslation();
  return (text) => {
    const problem = findAmountProblem(text, rules);
    return problem
      ? t(`common.amountProblems.${problem}`, { fractionDigitCount: rules.fractionDigitCount })
      : undefined;
  };
}
