// Runs server/dev and Expo together. `--localhost` keeps both off the local network.
import concurrently from 'concurrently';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';

const { values: options } = parseArgs({ options: { localhost: { type: 'boolean' } } });
const host = options.localhost ? '127.0.0.1' : '0.0.0.0';

/** Counts up from `port`, so that a restart gets the same ports and a stored sign-in finds its server. */
function findFreePort(port) {
  return new Promise((resolve, reject) => {
    const server = createServer();
    server.once('error', (error) =>
      error.code === 'EADDRINUSE' ? resolve(findFreePort(port + 1)) : reject(error),
    );
    server.listen(port, host, () => server.close(() => resolve(port)));
  });
}

function findLanAddress() {
  return Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
}

const serverPort = await findFreePort(8080);
const metroPort = await findFreePort(serverPort + 1);
const lanAddress = options.localhost ? undefined : findLanAddress();

console.log(`\nOpen Alcove in a browser:  http://localhost:${metroPort}`);
if (lanAddress) console.log(`or on a phone, in Expo Go: exp://${lanAddress}:${metroPort}`);
console.log('The test logins follow once the server has started. Ctrl-C stops everything.\n');

const commands = [
  {
    command: `go run ./dev --listen ${host}:${serverPort}`,
    cwd: fileURLToPath(new URL('../../server', import.meta.url)),
  },
  {
    command: `expo start --go --port ${metroPort} ${options.localhost ? '--localhost' : '--lan'}`,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_DEV_SERVER_PORT: String(serverPort) },
  },
];

concurrently(commands, {
  raw: true,
  killOthersOn: ['success', 'failure'],
  successCondition: 'first',
}).result.catch(() => {
  process.exitCode = 1;
});
