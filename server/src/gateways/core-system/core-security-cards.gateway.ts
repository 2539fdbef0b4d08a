import { Injectable } from '@nestjs/common';
import { z } from 'zod';
import { CoreSystemClient } from './core-system.client.js';

/** Asks for the first two digits of one numbered code and the last two of another. */
export const cardChallengeSchema = z.object({ firstPosition: z.int(), secondPosition: z.int() });

export type CardChallenge = z.output<typeof cardChallengeSchema>;

const cardLookupSchema = z.object({ isIssued: z.boolean() });
const answerCheckSchema = z.object({ isCorrect: z.boolean() });

@Injectable()
export class CoreSecurityCardsGateway {
  constructor(private readonly client: CoreSystemClient) {}

  async checkIsIssued(ci: string, serial: string): Promise<boolean> {
    const { isIssued } = await this.client.sendRequest({
      method: 'POST',
      path: '/security-card-lookups',
      ci,
      body: { serial },
      responseSchema: cardLookupSchema,
    });
    return isIssued;
  }

  async checkAnswer(ci: string, body: CardChallenge & { serial: string; answer: string }): Promise<boolean> {
    const { isCorrect } = await this.client.sendRequest({
      method: 'POST',
      path: '/security-card-checks',
      ci,
      body,
      responseSchema: answerCheckSchema,
    });
    return isCorrect;
  }
}
