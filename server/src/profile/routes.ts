import { profileSchema, profileUpdateSchema } from '@plinth/domain/account/profile';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { getProfile, updateProfile } from './queries';

export const profileRoutes: FastifyPluginAsyncZod = async (server) => {
  const { database } = server;
  const response = { 200: profileSchema };

  server.get('/profile', { schema: { response } }, ({ userId }) => getProfile(database, userId));

  server.patch('/profile', { schema: { body: profileUpdateSchema, response } }, async (request) => {
    await updateProfile(database, request.userId, request.body);
    return getProfile(database, request.userId);
  });
};
