import fastifyStatic from '@fastify/static';
import type { Routes } from './listener';

export async function webAppRoutes(routes: Routes, webDir: string) {
  await routes.register(fastifyStatic, {
    root: webDir,
    cacheControl: false,
    preCompressed: true,
  });
  routes.addHook('onSend', (request, reply, _, done) => {
    // The names of built assets hold a hash of their content.
    const isLasting =
      request.url.startsWith('/assets/') && reply.statusCode < 400;
    reply.header('vary', 'accept-encoding');
    reply.header(
      'cache-control',
      isLasting ? 'public, max-age=31536000, immutable' : 'no-cache',
    );
    done();
  });
}
