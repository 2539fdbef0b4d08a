import { writeFile } from 'node:fs/promises';
import { NestFactory } from '@nestjs/core';
import { FastifyAdapter } from '@nestjs/platform-fastify';
import { DocumentBuilder, getSchemaPath, SwaggerModule } from '@nestjs/swagger';
import { cleanupOpenApiDoc } from 'nestjs-zod';
import { AppModule } from '../../src/app.module.js';
import { ProblemDto } from '../../src/common/errors/problem.dto.js';
import { API_PREFIX } from '../../src/common/http/api-prefix.js';
import { parseConfig } from '../../src/config/config.js';
import { createDevEnvironment } from '../dev-environment.js';
import { createAuthority } from '../fake-server/pki/authority.js';

const { certificatePem } = await createAuthority();
// Preview mode instantiates no provider, so these addresses are never contacted.
const config = parseConfig(createDevEnvironment('postgres://localhost/unused', 'http://localhost', certificatePem));
const app = await NestFactory.create(AppModule.forRoot(config), new FastifyAdapter(), {
  preview: true,
  logger: ['error'],
});

const header = new DocumentBuilder()
  .setOpenAPIVersion('3.1.0')
  .setTitle('Ondam API')
  .addServer(API_PREFIX)
  .addBearerAuth()
  .addSecurityRequirements('bearer')
  .addGlobalResponse({
    status: 'default',
    description: 'RFC 9457 problem details',
    content: { 'application/problem+json': { schema: { $ref: getSchemaPath(ProblemDto) } } },
  })
  .build();
const document = cleanupOpenApiDoc(SwaggerModule.createDocument(app, header, { extraModels: [ProblemDto] }));
await writeFile('openapi.json', `${JSON.stringify(document, null, 2)}\n`);
