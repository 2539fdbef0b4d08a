import type { RetirementOverview, RetirementPlan } from '../api/types';
import { findAmountProblem, readAmountText, regroupAmountText } from './amountInput';

export type Goal = Pick<RetirementPlan, 'targetAge' | 'targetMonthlyKrw' | 'publicPensionMonthlyKrw'>;

/** A goal as it is typed. */
export type GoalTexts = Record<keyof Goal, string>;

export type AgeRange = Pick<RetirementOverview, 'minTargetAge' | 'maxTargetAge'>;

export const PUBLIC_PENSION_RULES = { isOptional: true };

export function formatGoal({ targetAge, targetMonthlyKrw, publicPensionMonthlyKrw }: Goal): GoalTexts {
  return {
    targetAge: String(targetAge),
    targetMonthlyKrw: regroupAmountText(targetMonthlyKrw),
    publicPensionMonthlyKrw: regroupAmountText(publicPensionMonthlyKrw),
  };
}

/** Null unless `text` is a whole number in the range. */
export function parseTargetAge(text: string, { minTargetAge, maxTargetAge }: AgeRange): number | null {
  const digits = text.normalize('NFKC').trim();
  const age = Number(digits);
  return /^\d+$/.test(digits) && age >= minTargetAge && age <= maxTargetAge ? age : null;
}

/** Null while a field is invalid. An empty public pension is 0. */
export function parseGoal(texts: GoalTexts, ageRange: AgeRange): Goal | null {
  const targetAge = parseTargetAge(texts.targetAge, ageRange);
  const targetMonthlyKrw = readAmountText(texts.targetMonthlyKrw);
  const amountProblem =
    findAmountProblem(texts.targetMonthlyKrw) ?? findAmountProblem(texts.publicPensionMonthlyKrw, PUBLIC_PENSION_RULES);
  if (targetAge === null || targetMonthlyKrw === null || amountProblem) {
    return null;
  }
  return { targetAge, targetMonthlyKrw, publicPensionMonthlyKrw: readAmountText(texts.publicPensionMonthlyKrw) ?? '0' };
}

export function isSameGoal(goal: Goal | null, otherGoal: Goal): boolean {
  return (
    goal?.targetAge === otherGoal.targetAge &&
    goal.targetMonthlyKrw === otherGoal.targetMonthlyKrw &&
    goal.publicPensionMonthlyKrw === otherGoal.publicPensionMonthlyKrw
  );
}
