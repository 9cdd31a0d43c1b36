import type { Environment } from '../config';
import { SMALL_CATALOGUE } from '../library/testing/smallCatalogue';
import { startTestServer, type TestServer } from './testServer';

/** A server for each test of the file, with the small catalogue. */
export function serverPerTest(env: () => Environment = () => ({})): () => TestServer {
  let server: TestServer;
  beforeEach(async () => {
    server = await startTestServer(env(), SMALL_CATALOGUE);
  });
  afterEach(() => server.close());
  return () => server;
}
