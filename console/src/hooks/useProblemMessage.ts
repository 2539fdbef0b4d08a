import { useTranslation } from 'react-i18next';
import { type FormProblem, MAX_LENGTHS } from '../lib/cultureForm';

export function useProblemMessage(): (problem: FormProblem) => string {
  const { t } = useTranslation();
  return ({ field, cause }) => t(`culture.problems.${cause}`, { maxLength: field && MAX_LENGTHS[field] });
}
