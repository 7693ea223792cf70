import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { setTimeout as delay } from 'node:timers/promises';

const START_TIMEOUT_MS = 300_000;

export interface DevServer {
  url: string;
  stop: () => void;
}

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** Fetches the page and its bundle, so that the first browser visit does not wait for Metro. */
async function buildBundle(url: string): Promise<void> {
  const html = await (await fetch(url)).text();
  const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1];
  if (!bundlePath) throw new Error(`The page at ${url} has no script.`);
  await (await fetch(new URL(bundlePath, url))).arrayBuffer();
}

/** Runs `npm run dev` on a free port, unless DEV_SERVER_URL names a running one. */
export async function startDevServer(extraArguments: string[] = []): Promise<DevServer> {
  if (process.env.DEV_SERVER_URL) return { url: process.env.DEV_SERVER_URL, stop: () => undefined };

  const port = await findFreePort();
  const url = `http://localhost:${port}`;
  const child = spawn('npm', ['run', 'dev', '--', '--port', String(port), ...extraArguments], {
    detached: true,
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, NODE_ENV: 'development' },
  });
  function stop() {
    // The negative id addresses the process group, which holds Metro's workers too.
    if (child.pid && child.exitCode === null) process.kill(-child.pid);
  }

  const deadline = Date.now() + START_TIMEOUT_MS;
  for (;;) {
    try {
      await buildBundle(url);
      return { url, stop };
    } catch (error) {
      if (child.exitCode !== null || Date.now() > deadline) {
        stop();
        throw new Error(`npm run dev did not serve ${url}.`, { cause: error });
      }
      await delay(500);
    }
  }
}
