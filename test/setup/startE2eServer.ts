import { startDevServer } from '../../dev/browser/startDevServer';

export default async function startE2eServer() {
  const server = await startDevServer();
  process.env.DEV_SERVER_URL = server.url;
  globalThis.stopDevServer = server.stop;
}
