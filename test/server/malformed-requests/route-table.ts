import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { startFileServer } from '../../support/file-server';

/** Starts a test server, and collects its routes and the ones whose handler a request reached. */
export async function startObservedServer() {
  // The channel also reports the stand-in speech server, which is another Fastify instance.
  const routesByHttpServer = new Map();
  const reachedRouteNames = new Set<string>();

  function observeRoutes({ fastify }) {
    const routes = [];
    routesByHttpServer.set(fastify.server, routes);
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
  return { server, routes: routesByHttpServer.get(server.fastify.server), reachedRouteNames };
}
