import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { startFileServer } from '../../support/file-server';

/** Starts a test server, and collects its routes and the ones whose handler a request reached. */
export async function startObservedServer() {
  const routes = [];
  const reachedRouteNames = new Set<string>();

  function observeRoutes({ fastify }) {
    fastify.addHook('onRoute', ({ method, url, schema = {} }) => {
      // HEAD repeats GET, and OPTIONS is answered by the CORS plugin.
      if (method !== 'HEAD' && method !== 'OPTIONS')
        routes.push({ name: `${method} ${url}`, method, url, schema });
    });
    fastify.addHook('preHandler', async ({ method, routeOptions }) => {
      reachedRouteNames.add(`${method} ${routeOptions.url}`);
    });
  }

  subscribe('fastify.initialization', observeRoutes);
  const server = await startFileServer();
  unsubscribe('fastify.initialization', observeRoutes);
  return { server, routes, reachedRouteNames };
}
