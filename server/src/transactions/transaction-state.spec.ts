import { describe, expect, it } from 'vitest';
import { listSourceStates } from './transaction-state.js';

describe('listSourceStates', () => {
  it.each([
    ['done', ['pending']],
    ['failed', ['pending']],
    ['pending', []],
  ])('lets %s follow %j', (targetState, expected) => {
    expect(listSourceStates(targetState)).toEqual(expected);
  });
});
