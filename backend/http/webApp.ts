import { join, sep } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

const FOR_EVER = 'public, max-age=31536000, immutable';

export async function serveWebApp(app: FastifyInstance, webDir: string): Promise<void> {
  // The build names each file in here after its content.
  const assets = join(webDir, 'assets') + sep;
  await app.register(fastifyStatic, {
    root: webDir,
    preCompressed: true,
    cacheControl: false,
    dotfiles: 'ignore',
    index: false,
    setHeaders(reply, file) {
      void reply.header('cache-control', file.startsWith(assets) ? FOR_EVER : 'no-cache');
    },
  });
  for (const path of ['/', '/app', '/app/*']) {
    app.get(path, (_request, reply) => reply.sendFile('index.html'));
  }
}
