import { Controller, Get, Module, Param } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import { FastifyAdapter } from '@nestjs/platform-fastify';
import { describe, expect, it } from 'vitest';
import { ProblemFilter } from '../src/common/errors/problem.filter.js';
import { PinoLogger } from '../src/common/logging/pino-logger.js';

@Controller()
class FailingController {
  @Get('members/:name')
  throwError(@Param('name') name: string) {
    throw new RangeError(`${name} cannot pay 1500000\n    at PIN 135790`);
  }
}

@Module({ controllers: [FailingController] })
class FailingModule {}

async function logFailingRequest() {
  const lines = [];
  const logger = new PinoLogger('info', { write: (line) => lines.push(line) });
  const adapter = new FastifyAdapter();
  const app = await NestFactory.create(FailingModule, adapter, { logger });
  adapter.getInstance().addHook('onResponse', async (request, reply) => logger.logResponse(request, reply));
  await app.useGlobalFilters(new ProblemFilter()).init();
  await adapter.inject({ url: encodeURI('/members/김서연?pin=135790&amountKrw=1500000') });
  await app.close();
  return lines.join('');
}

describe('the log of a failed request', () => {
  it('has no name, PIN or amount from the error message or the URL', async () => {
    expect(await logFailingRequest()).not.toMatch(/김서연|%EA%B9%80|\b135790\b|\b1500000\b/);
  });

  it('has the request id in the error entry', async () => {
    const entries = (await logFailingRequest())
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line));

    expect(entries.find(({ context }) => context === 'ProblemFilter').requestId).toBe('req-1');
  });

  it('has the error class, the failing function and the route pattern', async () => {
    expect(await logFailingRequest()).toMatch(/RangeError.+FailingController\.throwError.+\/members\/:name/s);
  });
});
