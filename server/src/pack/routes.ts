import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { manifestSchema } from '@plinth/domain/pack/manifest';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { HttpError } from '../http/errors';
import { getProfile } from '../profile/queries';

const manifestRequestSchema = {
  querystring: z.object({ knownVersion: z.coerce.number().optional() }),
};
const fileSchema = { params: z.object({ '*': z.string() }) };

export const packRoutes: FastifyPluginAsyncZod = async (server) => {
  const packDirectory = path.join(server.services.contentDirectory, 'pack');
  const manifestJson = await readFile(path.join(packDirectory, 'manifest.json'), 'utf8');
  const manifest = manifestSchema.parse(JSON.parse(manifestJson));
  const filesByPath = new Map(manifest.files.map((file) => [file.path, file]));

  server.get('/pack/manifest', { schema: manifestRequestSchema }, ({ query }, reply) => {
    if (query.knownVersion === manifest.version) return reply.code(204).send();
    return reply.type('application/json').send(manifestJson);
  });

  server.get('/pack/files/*', { schema: fileSchema }, async (request, reply) => {
    // Only paths in the manifest reach the file system.
    const file = filesByPath.get(request.params['*']);
    if (!file) throw new HttpError(404, 'not_found', 'This is no longer in Plinth.');
    if (file.paid && !(await getProfile(server.database, request.userId)).isPro) {
      throw new HttpError(403, 'pro_required', 'This is part of Plinth Pro.');
    }
    const body = await readFile(path.join(packDirectory, file.path));
    return reply.type(file.path.endsWith('.json') ? 'application/json' : 'image/webp').send(body);
  });
};
