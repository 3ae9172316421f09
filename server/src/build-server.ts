import compress from '@fastify/compress';
import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import swagger from '@fastify/swagger';
import Fastify, { type FastifyInstance } from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';
import type pg from 'pg';
import { accountRoutes } from './account/routes';
import { authRoutes } from './auth/routes';
import { authenticateRequest } from './auth/sessions';
import { billingRoutes } from './billing/routes';
import { caseChatRoutes } from './case-chat/routes';
import { consultationRoutes } from './consultation/routes';
import { dailyCaseRoutes } from './daily-case/routes';
import { createPool } from './database/pool';
import { handleError, HttpError } from './http/errors';
import { createLoggerOptions } from './http/logger';
import { rejectInvalidText } from './http/reject-invalid-text';
import { insightsRoutes } from './insights/routes';
import { packRoutes } from './pack/routes';
import { profileRoutes } from './profile/routes';
import { rankingRoutes } from './ranking/routes';
import { recordRoutes } from './records/routes';
import { searchRoutes } from './search/routes';
import { getSearchIndexStatus } from './search/search-index';
import type { ServerServices } from './services';
import { simulatorRoutes } from './simulator/routes';
import { startJobRunner } from './transcription/job-runner';

declare module 'fastify' {
  interface FastifyInstance {
    database: pg.Pool;
    services: ServerServices;
  }
}

async function registerAuthenticatedRoutes(server: FastifyInstance): Promise<void> {
  server.addHook('onRoute', (route) => {
    route.schema = { ...route.schema, security: [{ sessionToken: [] }] };
  });
  server.addHook('onRequest', authenticateRequest);
  await server.register(profileRoutes);
  await server.register(recordRoutes);
  await server.register(accountRoutes);
  await server.register(simulatorRoutes);
  await server.register(caseChatRoutes);
  await server.register(billingRoutes);
  await server.register(dailyCaseRoutes);
  await server.register(rankingRoutes);
  await server.register(searchRoutes);
  await server.register(consultationRoutes);
  await server.register(insightsRoutes);
  await server.register(packRoutes);
}

/** Builds the API without listening. The database must already be migrated. */
export async function buildServer(services: ServerServices): Promise<FastifyInstance> {
  const server = Fastify({
    logger: createLoggerOptions(services.logLevel),
    trustProxy: services.trustedProxies,
    frameworkErrors: handleError,
  });
  const database = createPool(services.databaseUrl, (err) =>
    server.log.warn({ err }, 'Database connection lost'),
  );
  server.decorate('database', database);
  server.decorate('services', services);
  server.decorateRequest('userId', '');
  server.addHook('onClose', () => database.end());
  // A keep-alive connection that was busy when shutdown began would otherwise delay it.
  server.addHook('onResponse', async () => {
    if (!server.server.listening) server.server.closeIdleConnections();
  });

  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);
  server.setErrorHandler(handleError);
  server.setNotFoundHandler(() => {
    throw new HttpError(404, 'not_found', 'Not found.');
  });
  server.addHook('preHandler', rejectInvalidText);
  // A phone's HTTP cache is unencrypted and shared between accounts.
  server.addHook('onRequest', async (_request, reply) => {
    reply.header('cache-control', 'no-store');
  });

  await server.register(helmet);
  await server.register(compress, { encodings: ['gzip'], globalDecompression: false });
  // Any origin is allowed because authentication is a bearer header and never a cookie.
  await server.register(cors, { methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'], maxAge: 7200 });
  await server.register(swagger, {
    openapi: {
      info: { title: 'Plinth API', version: '1.0.0' },
      components: { securitySchemes: { sessionToken: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });

  server.get('/health', async () => ({
    searchByMeaning: await getSearchIndexStatus(services.contentDirectory),
  }));
  server.get('/openapi.json', () => server.swagger());
  await server.register(authRoutes);
  await server.register(registerAuthenticatedRoutes);
  await startJobRunner(server);
  return server;
}
