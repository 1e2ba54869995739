// Serves this directory's entry point to debug builds. Unlike `react-native start`, it listens on
// loopback, makes no release check against GitHub and downloads no DevTools shell.
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

import { createDevServerMiddleware } from '@react-native-community/cli-server-api';
import { createDevMiddleware } from '@react-native/dev-middleware';
import { noop } from 'es-toolkit';
import { loadConfig, runServer } from 'metro';

import { LOOPBACK_HOST } from '../environment';
import { EMULATOR_PORTS } from './emulatorPorts';

function forwardToLoopback(host: string, port: number): void {
  createServer((socket) => pipeline(socket, connect(port, LOOPBACK_HOST), socket, noop)).listen(
    port,
    host,
  );
}

const config = await loadConfig({ cwd: import.meta.dirname });
const { port } = config.server;
const devServer = createDevServerMiddleware({ host: LOOPBACK_HOST, port, watchFolders: [] });
const devTools = createDevMiddleware({
  serverBaseUrl: `http://${LOOPBACK_HOST}:${port}`,
  unstable_experiments: { enableStandaloneFuseboxShell: false },
});

await runServer(config, {
  host: LOOPBACK_HOST,
  unstable_extraMiddleware: [devServer.middleware, devTools.middleware],
  websocketEndpoints: { ...devServer.websocketEndpoints, ...devTools.websocketEndpoints },
});

// An iPhone has no equivalent of `adb reverse`, so it connects to this computer's LAN address.
const lanHost = process.env.DEV_LAN_HOST;
if (lanHost) {
  [port, ...EMULATOR_PORTS].forEach((forwardedPort) => forwardToLoopback(lanHost, forwardedPort));
}
