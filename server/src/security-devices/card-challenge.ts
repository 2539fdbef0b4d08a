import { randomInt } from 'node:crypto';
import type { CardChallenge } from '../gateways/core-system/core-security-cards.gateway.js';

export const CARD_CODE_COUNT = 30;

/** Returns two different positions. The first differs from the previous challenge's, so an answer never works twice. */
export function createCardChallenge(previous?: CardChallenge): CardChallenge {
  const firstPosition = selectPositionExcept(previous?.firstPosition);
  return { firstPosition, secondPosition: selectPositionExcept(firstPosition) };
}

function selectPositionExcept(excludedPosition: number | undefined): number {
  const position = randomInt(1, CARD_CODE_COUNT + 1);
  return position === excludedPosition ? selectPositionExcept(excludedPosition) : position;
}
