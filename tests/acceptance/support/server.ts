import { startDevServer, type DevServer } from '../../support/server/devServer';

/** Each test file that imports this module has its own newly seeded server. */
export let server: DevServer;

beforeAll(async () => {
  server = await startDevServer();
});

afterAll(() => server.stop());
