import helmet from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';
import type { Config } from '../config';
import { RefusalError } from './refusal';

const SELF = "'self'";
const NONE = "'none'";
const YEAR_SECONDS = 365 * 24 * 60 * 60;
const LOOPBACK_NAMES = new Set(['localhost', '127.0.0.1', '[::1]']);

export async function addSecurity(app: FastifyInstance, { mode }: Config): Promise<void> {
  await app.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: [NONE],
        scriptSrc: [SELF],
        workerSrc: [SELF],
        manifestSrc: [SELF],
        fontSrc: [SELF],
        // react-native-web writes its styles into the page.
        styleSrc: [SELF, "'unsafe-inline'"],
        // Private media is fetched with the token and then shown from memory.
        imgSrc: [SELF, 'blob:', 'data:'],
        mediaSrc: [SELF, 'blob:', 'data:'],
        connectSrc: [SELF, 'blob:'],
        baseUri: [NONE],
        formAction: [SELF],
        frameAncestors: [NONE],
      },
    },
    strictTransportSecurity: mode === 'production' && { maxAge: YEAR_SECONDS },
    xFrameOptions: { action: 'deny' },
  });
  if (mode !== 'production') {
    // A foreign page can point its own name at loopback, but cannot change the Host header.
    app.addHook('onRequest', async request => {
      if (!LOOPBACK_NAMES.has(request.hostname.toLowerCase())) {
        throw new RefusalError(403, 'wrong_host', 'This server answers only as localhost.');
      }
    });
  }
}
