import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { APP_PATH } from '@coursemate/contract';
import helmet from '@fastify/helmet';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { notFound, Problem } from '../platform/problem.ts';

const WEB_BUILD = join(import.meta.dirname, '../../../mobile/dist');
const NAMED_BY_CONTENT = /[.-][0-9a-f]{32}\./;

/** Serves the app's web build under `APP_PATH`. */
export async function serveWebApp(web: FastifyInstance): Promise<void> {
  // The API's policy, which allows nothing, would otherwise win over the one below.
  web.addHook('onRequest', async (_request, reply) => {
    reply.removeHeader('content-security-policy');
  });
  await web.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // SQLite is WebAssembly, and react-native-web writes its styles into the page.
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        workerSrc: ["'self'", 'blob:'],
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:', 'blob:'],
        mediaSrc: ["'self'", 'blob:'],
        // A picked file is read back from its blob address.
        connectSrc: ["'self'", 'blob:'],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
    crossOriginEmbedderPolicy: true,
    frameguard: { action: 'deny' },
    strictTransportSecurity: false,
  });

  await web.register(fastifyStatic, {
    root: WEB_BUILD,
    suppressWarning: true,
    preCompressed: true,
    dotfiles: 'ignore',
    cacheControl: false,
    setHeaders(reply, path) {
      const immutable = NAMED_BY_CONTENT.test(path);
      reply.header('cache-control', immutable ? 'public, max-age=31536000, immutable' : 'no-cache');
    },
  });

  // Any path that is not a file is a screen, which the app finds for itself.
  web.setNotFoundHandler((request, reply) => {
    if (request.method !== 'GET' || /^[^?]*\.\w+(\?|$)/.test(request.url)) throw notFound('file');
    if (!existsSync(join(WEB_BUILD, 'index.html'))) {
      throw new Problem('not_found', `The app at ${APP_PATH}/ is not built. Run npm start.`);
    }
    return reply.status(200).sendFile('index.html');
  });
}
