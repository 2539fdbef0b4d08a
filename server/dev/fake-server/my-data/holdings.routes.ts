import { crc32 } from 'node:zlib';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { FakeHolding } from '../../fixtures/holdings.js';
import { TRANSFER_TYPES } from '../../../src/gateways/my-data/my-data.types.js';
import type { FakeState } from '../state.js';
import { findAccountByToken } from './accounts.js';
import { DETAIL_RESOURCES, LIST_RESOURCES } from './resources.js';

/** Far below the requested limit, so that ordinary fixtures have several pages. */
const PAGE_SIZE = 2;

const headersSchema = z.object({
  authorization: z.string(),
  'x-api-tran-id': z.string().regex(/^[A-Z\d]{10}M[A-Z\d]{14}$/),
  'x-api-type': z.enum(TRANSFER_TYPES),
});
const parametersSchema = z.object({
  org_code: z.string(),
  search_timestamp: z.string().optional(),
  next_page: z.coerce.number().int().default(1),
  account_num: z.string().optional(),
  insu_num: z.string().optional(),
});

type RequestParameters = z.output<typeof parametersSchema>;
/** A response body, or the result code of a failure. */
type Answer = object | string;

export function addMyDataHoldingRoutes(server: FastifyInstance, state: FakeState): void {
  function answerRequest(
    request: FastifyRequest,
    reply: FastifyReply,
    createAnswer: (holdings: FakeHolding[], parameters: RequestParameters) => Answer,
  ): FastifyReply {
    const headers = headersSchema.parse(request.headers);
    const parameters = parametersSchema.parse(request.body ?? request.query);
    const account = findAccountByToken(state, parameters.org_code, headers.authorization.replace('Bearer ', ''));
    if (!account) {
      return sendAnswer(reply, '40101');
    }
    account.requestCount += 1;
    account.lastTransferType = headers['x-api-type'];
    const { failure } = account;
    const isFailingList = request.method === 'GET' && request.url.includes(failure?.resource ?? '');
    if (isFailingList && failure?.pageNumber === parameters.next_page) {
      return sendAnswer(reply, failure.rspCode);
    }
    return sendAnswer(reply, account.holdings ? createAnswer(account.holdings, parameters) : '40403');
  }

  for (const [path, { listField, kinds, describeHolding }] of Object.entries(LIST_RESOURCES)) {
    server.get(`/mydata/v1/${path}`, (request, reply) =>
      answerRequest(request, reply, (holdings, { next_page: pageNumber, search_timestamp }) => {
        const items = holdings.filter(({ kind }) => kinds.includes(kind)).map(describeHolding);
        return createConditionalBody(items, search_timestamp, {
          [listField]: items.slice((pageNumber - 1) * PAGE_SIZE, pageNumber * PAGE_SIZE),
          next_page: pageNumber * PAGE_SIZE < items.length ? String(pageNumber + 1) : undefined,
        });
      }),
    );
  }

  for (const [path, describeHolding] of Object.entries(DETAIL_RESOURCES)) {
    server.post(`/mydata/v1/${path}`, (request, reply) =>
      answerRequest(request, reply, (holdings, { account_num, insu_num, search_timestamp }) => {
        const holding = holdings.find(({ number }) => number === (account_num ?? insu_num));
        return holding && !holding.isClosed
          ? createConditionalBody(holding, search_timestamp, describeHolding(holding))
          : '40402';
      }),
    );
  }
}

/** The timestamp is a checksum of `data`, so it changes whenever the data does. */
function createConditionalBody(data: object, previousTimestamp: string | undefined, body: object): object {
  const timestamp = String(crc32(JSON.stringify(data))).padStart(14, '1');
  return timestamp === previousTimestamp
    ? { rsp_code: '00001' }
    : { rsp_code: '00000', search_timestamp: timestamp, ...body };
}

/** A result code starts with its HTTP status. */
function sendAnswer(reply: FastifyReply, answer: Answer): FastifyReply {
  return typeof answer === 'string'
    ? reply.status(Number(answer.slice(0, 3))).send({ rsp_code: answer })
    : reply.send(answer);
}
