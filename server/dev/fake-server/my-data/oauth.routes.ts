import { randomUUID } from 'node:crypto';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { FAKE_API_KEY } from '../../dev-environment.js';
import { INSTITUTIONS } from '../../fixtures/institutions.js';
import type { FakeState } from '../state.js';
import { findAccountByToken, getMyDataAccount } from './accounts.js';

const clientSchema = z.object({ org_code: z.string(), client_id: z.string(), client_secret: z.literal(FAKE_API_KEY) });
const tokenRequestSchema = z.discriminatedUnion('grant_type', [
  clientSchema.extend({ grant_type: z.literal('password'), username: z.string(), password: z.string() }),
  clientSchema.extend({ grant_type: z.literal('refresh_token'), refresh_token: z.string() }),
]);
const revocationSchema = clientSchema.extend({ token: z.string() });

export function addMyDataOauthRoutes(server: FastifyInstance, state: FakeState): void {
  server.addContentTypeParser('application/x-www-form-urlencoded', { parseAs: 'string' }, (_request, body, done) =>
    done(null, Object.fromEntries(new URLSearchParams(body.toString()))),
  );

  server.get('/mydata/mgmts/orgs', () => ({
    rsp_code: '00000',
    org_list: INSTITUTIONS.map(({ code, name, nameEn, industry }) => ({
      org_code: code,
      org_name: name,
      org_name_en: nameEn,
      industry,
    })),
  }));

  server.post('/mydata/oauth/2.0/token', (request, reply) => {
    const form = tokenRequestSchema.parse(request.body);
    const account =
      form.grant_type === 'password'
        ? getMyDataAccount(state, form.username, form.org_code)
        : findAccountByToken(state, form.org_code, form.refresh_token);
    if (!account) {
      return reply.status(400).send({ error: 'invalid_grant' });
    }
    account.requestCount += 1;
    if (!account.holdings) {
      return reply.status(404).send({ rsp_code: '40403' });
    }

    account.accessToken = randomUUID();
    if (form.grant_type === 'refresh_token') {
      return { token_type: 'Bearer', access_token: account.accessToken };
    }
    account.refreshToken = randomUUID();
    return { token_type: 'Bearer', access_token: account.accessToken, refresh_token: account.refreshToken };
  });

  server.post('/mydata/oauth/2.0/revoke', (request) => {
    const { org_code, token } = revocationSchema.parse(request.body);
    const account = findAccountByToken(state, org_code, token);
    if (account) {
      Object.assign(account, { accessToken: null, refreshToken: null, requestCount: account.requestCount + 1 });
    }
    return { rsp_code: '00000' };
  });
}
