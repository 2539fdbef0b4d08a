import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { type AuthorityState, CERTIFICATE_STATUSES, issueCertificate, issueRevocationList } from './authority.js';

const certificateQuerySchema = z.object({
  holderName: z.string().trim().min(1),
  status: z.enum(CERTIFICATE_STATUSES).default('valid'),
});

export function addPkiRoutes(server: FastifyInstance, authority: AuthorityState): void {
  server.get('/pki/ca.pem', (_request, reply) => reply.type('application/x-pem-file').send(authority.certificatePem));

  server.get('/pki/ca.crl', async (_request, reply) =>
    reply.type('application/pkix-crl').send(await issueRevocationList(authority)),
  );

  server.get('/pki/certificate.pfx', async (request, reply) => {
    const query = certificateQuerySchema.safeParse(request.query);
    if (!query.success) {
      return reply.status(400).send(z.prettifyError(query.error));
    }
    const { pkcs12 } = await issueCertificate(authority, query.data);
    return reply
      .type('application/x-pkcs12')
      .header('content-disposition', `attachment; filename="ondam-${query.data.status}.pfx"`)
      .send(Buffer.from(pkcs12, 'base64'));
  });
}
