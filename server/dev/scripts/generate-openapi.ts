import { writeFile } from 'node:fs/promises';
import type { Type } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import { FastifyAdapter } from '@nestjs/platform-fastify';
import { DocumentBuilder, getSchemaPath, SwaggerModule } from '@nestjs/swagger';
import { cleanupOpenApiDoc } from 'nestjs-zod';
import { AppModule, MEMBER_API_MODULES, STAFF_API_MODULES } from '../../src/app.module.js';
import { ProblemDto, StaffProblemDto } from '../../src/common/errors/problem.dto.js';
import { API_PREFIX } from '../../src/common/http/api-prefix.js';
import { parseConfig } from '../../src/config/config.js';
import { STAFF_SESSION_COOKIE } from '../../src/staff/staff-sessions.service.js';
import { createDevEnvironment } from '../dev-environment.js';
import { createAuthority } from '../fake-server/pki/authority.js';

const { certificatePem } = await createAuthority();
// Preview mode instantiates no provider, so these addresses are never contacted.
const config = parseConfig(createDevEnvironment('postgres://localhost/unused', 'http://localhost', certificatePem));
const app = await NestFactory.create(AppModule.forRoot(config), new FastifyAdapter(), {
  preview: true,
  logger: ['error'],
});

async function writeDocument(
  fileName: string,
  builder: DocumentBuilder,
  modules: Type[],
  problemType: Type,
): Promise<void> {
  const header = builder
    .setOpenAPIVersion('3.1.0')
    .addServer(API_PREFIX)
    .addGlobalResponse({
      status: 'default',
      description: 'RFC 9457 problem details',
      content: { 'application/problem+json': { schema: { $ref: getSchemaPath(problemType) } } },
    })
    .build();
  const document = SwaggerModule.createDocument(app, header, { include: modules, extraModels: [problemType] });
  await writeFile(fileName, `${JSON.stringify(cleanupOpenApiDoc(document), null, 2)}\n`);
}

const memberApi = new DocumentBuilder().setTitle('Ondam API').addBearerAuth().addSecurityRequirements('bearer');
await writeDocument('openapi.json', memberApi, MEMBER_API_MODULES, ProblemDto);

const staffApi = new DocumentBuilder()
  .setTitle('Ondam staff API')
  .addCookieAuth(STAFF_SESSION_COOKIE)
  .addSecurityRequirements('cookie');
await writeDocument('staff-openapi.json', staffApi, STAFF_API_MODULES, StaffProblemDto);
