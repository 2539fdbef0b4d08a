import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import memberApi from '../../openapi.json' with { type: 'json' };
import staffApi from '../../staff-openapi.json' with { type: 'json' };
import { PHOTO } from '../support/claims.js';
import { POEM } from '../support/culture.js';
import { PDF } from '../support/pdf-files.js';
import { api, setServerUrl } from '../support/stack.js';
import { createSignedInStaff } from '../support/staff.js';
import { type Cluster, startCluster } from './support/cluster.js';
import {
  INVALID_CONTENT_TYPES,
  INVALID_JSON_BODIES,
  INVALID_VALUES,
  listCorruptedFiles,
  listMutations,
} from './support/invalid-values.js';
import { createRandom, shuffleItems } from './support/random.js';
import { arrangeOperation, createValidValue } from './support/valid-requests.js';

const JSON_TYPE = 'application/json';
const UPLOAD_TYPE = 'application/octet-stream';
/** The codes of a request that ended at validation, authentication or the lookup of an id. */
const GUARD_CODES = ['INVALID_REQUEST', 'PAYLOAD_TOO_LARGE', 'NOT_FOUND', 'TOKEN_INVALID', 'STAFF_ROLE_REQUIRED'];

const OPERATIONS = [memberApi, staffApi].flatMap(({ paths, components }) =>
  Object.entries(paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, operation]) => ({ ...operation, method, path, ...components })),
  ),
);

let cluster: Cluster;
let sharedStaff;
let requestCount = 0;

beforeAll(async () => {
  cluster = await startCluster({ SMS_LIMIT_PER_MINUTE: '1000', SMS_LIMIT_PER_DAY: '1000' });
  sharedStaff = await createSignedInStaff(['reviewer', 'editor', 'admin']);
});

afterAll(async () => {
  console.log({ operationCount: OPERATIONS.length, requestCount });
  await cluster?.stopCluster();
});

function createValidRequest({ parameters = [], requestBody, schemas }, fieldValues) {
  const createParameters = (location: string) => {
    const entries = parameters
      .filter((parameter) => parameter.in === location)
      .map(({ name, schema }) => [name, schema]);
    return createValidValue({ properties: Object.fromEntries(entries) }, fieldValues, schemas);
  };
  const request = {
    path: createParameters('path'),
    query: createParameters('query'),
    headers: createParameters('header'),
  };
  if (requestBody?.content[UPLOAD_TYPE]) {
    return { ...request, contentType: UPLOAD_TYPE, body: PHOTO };
  }
  const schema = requestBody?.content[JSON_TYPE].schema;
  return { ...request, contentType: JSON_TYPE, body: schema && createValidValue(schema, fieldValues, schemas) };
}

function listInvalidBodies({ method, path }, { body, contentType }, getRandom: () => number) {
  if (method === 'get') {
    return [];
  }
  if (path === '/staff/culture/imports') {
    return [...INVALID_JSON_BODIES, ...listMutations([POEM])];
  }
  if (contentType === UPLOAD_TYPE) {
    return [...INVALID_JSON_BODIES, ...listCorruptedFiles(PHOTO, getRandom), ...listCorruptedFiles(PDF, getRandom)];
  }
  // A credential that the request does not need would end it early, so each field is also changed without them.
  const { biometricProof, certificateProof, securityCode, ...plainBody } = body ?? {};
  const hasCredentials = biometricProof ?? certificateProof ?? securityCode;
  return [...INVALID_JSON_BODIES, ...listMutations(body), ...(hasCredentials ? listMutations(plainBody) : [])];
}

function listInvalidRequests(operation, fieldValues) {
  const validRequest = createValidRequest(operation, fieldValues);
  const getRandom = createRandom(`${operation.method} ${operation.path}`);
  const changes = [
    ...['path', 'query', 'headers'].flatMap((part) =>
      listMutations(validRequest[part]).map((value) => ({ [part]: value })),
    ),
    ...listInvalidBodies(operation, validRequest, getRandom).map((body) => ({ body })),
    ...INVALID_CONTENT_TYPES.map((contentType) => ({ contentType })),
    { query: { ...validRequest.query, unknown: INVALID_VALUES.slice(0, 10) } },
  ];
  // Each request has new ids and a new idempotency key, so that none is answered as a replay.
  return shuffleItems(changes, getRandom).map((change) => ({
    ...createValidRequest(operation, fieldValues),
    ...change,
  }));
}

function encodeParameter(value: unknown) {
  return encodeURIComponent((typeof value === 'string' ? value : (JSON.stringify(value) ?? '')).toWellFormed());
}

function sendRequest(operation, { path, query, headers, contentType, body }, { member, staff }) {
  setServerUrl(cluster.servers[requestCount++ % cluster.servers.length].url);
  // A URL beyond Node's header limit is refused with a connection reset.
  const encodeShortened = (value: unknown) => encodeParameter(typeof value === 'string' ? value.slice(0, 1000) : value);
  const request = api[operation.method](
    operation.path.replace(/\{(\w+)\}/g, (_match, name) => encodeShortened(path[name])),
  )
    .auth(member.accessToken, { type: 'bearer' })
    .set('Cookie', staff.cookie);
  for (const [name, value] of Object.entries(query).filter(([, value]) => value !== undefined)) {
    [value].flat().forEach((element) => request.query(`${name}=${encodeShortened(element)}`));
  }
  for (const [name, value] of Object.entries(headers)) {
    request.set(name, encodeShortened(value));
  }
  const isSerialized = body === undefined || typeof body === 'string' || Buffer.isBuffer(body);
  const content = isSerialized ? body : JSON.stringify(body);
  return content === undefined
    ? request
    : request
        .set('Content-Type', contentType)
        .serialize((bytes) => bytes)
        .send(content);
}

describe.concurrent('invalid input', () => {
  it.each(OPERATIONS.map((operation) => [operation.method, operation.path, operation]))(
    'causes no 5xx on %s %s',
    async (_method, path, operation) => {
      const staff = path === '/staff/session' ? await createSignedInStaff() : sharedStaff;
      const { member, fieldValues } = await arrangeOperation(path, staff);
      const validRequest = createValidRequest(operation, fieldValues);

      const results = [];
      for (const request of [...listInvalidRequests(operation, fieldValues), validRequest]) {
        const { status, body } = await sendRequest(operation, request, { member, staff });
        results.push({ status, code: body?.code, detail: body?.detail, request });
      }

      expect(results.filter(({ status }) => status >= 500)).toEqual([]);
      const hasReachedHandler = results.some(
        ({ status, code }) => status < 400 || (code && !GUARD_CODES.includes(code)),
      );
      expect(hasReachedHandler, `The valid request was refused: ${results.at(-1).detail}`).toBe(true);
    },
  );
});
