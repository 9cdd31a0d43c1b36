import { rm } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import type { Config } from './config';
import { buildApp } from './http/app';
import { ROUTE_TABLE } from './http/routeTable';
import { openServices, type Services, type Substitutes } from './services';

export interface RunningServer {
  /** Where it listens, which behind a proxy is not the public address. */
  url: string;
  services: Services;
  /** Lets running requests finish, then closes the database. */
  stop(): Promise<void>;
}

export async function startServer(
  config: Config,
  substitutes: Substitutes = {},
): Promise<RunningServer> {
  const services = await openServices(config, substitutes);
  const app = await buildApp(services, ROUTE_TABLE);
  await app.listen({ host: config.host, port: config.port });
  const { port } = app.server.address() as AddressInfo;
  return {
    url: `${config.tls ? 'https' : 'http'}://${config.host}:${port}`,
    services,
    async stop() {
      await app.close();
      await services.db.destroy();
      if (config.mode === 'demo') {
        await rm(config.dataDir, { recursive: true, force: true });
      }
    },
  };
}
