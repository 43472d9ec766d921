// Starts the API, Metro for the phone and the browser preview. Ctrl-C stops all three.
import concurrently from 'concurrently';
import { existsSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import { setTimeout } from 'node:timers/promises';

if (!existsSync('server/node_modules')) {
  console.error("The server's packages are missing. Run: npm ci --prefix server");
  process.exit(1);
}

const PORT = process.env.PORT ?? '4000';
const METRO_PORT = process.env.METRO_PORT ?? '8081';
const PREVIEW_PORT = process.env.PREVIEW_PORT ?? '8082';
const HEALTH_POLL_INTERVAL_MS = 250;

// On a phone, localhost is the phone, so it needs this machine's address on the network.
const networkAddress = Object.values(networkInterfaces())
  .flat()
  .find(({ family, internal }) => family === 'IPv4' && !internal);
const host = networkAddress?.address ?? 'localhost';
const phoneApiUrl = process.env.EXPO_PUBLIC_API_URL ?? `http://${host}:${PORT}`;

async function waitForApi(apiCommand) {
  while (apiCommand.state === 'started') {
    const isHealthy = await fetch(`http://localhost:${PORT}/health`).then(
      (response) => response.ok,
      () => false,
    );
    if (isHealthy) {
      return;
    }
    await setTimeout(HEALTH_POLL_INTERVAL_MS);
  }
  // The API has printed its reason, such as an unreachable PostgreSQL.
  process.exit(1);
}

function startCommands(commandOptions, options) {
  const { commands, result } = concurrently(commandOptions, options);
  const exit = result.catch(() => {
    process.exitCode = 1;
  });
  return { commands, exit };
}

const api = startCommands([{ command: 'npm run --silent dev --prefix server', env: { PORT } }], {
  raw: true,
});
await waitForApi(api.commands[0]);

console.log(`
  Browser preview   http://localhost:${PREVIEW_PORT}
  Metro (phone)     http://${host}:${METRO_PORT}
  API (phone)       ${phoneApiUrl}

  To use a phone, install a development build (docs/phone-builds.md), join this machine's
  network, open Fairlead and enter the Metro address.
`);

const metros = startCommands(
  [
    {
      name: 'phone',
      command: `expo start --dev-client --port ${METRO_PORT}`,
      env: { EXPO_PUBLIC_API_URL: phoneApiUrl },
    },
    {
      name: 'preview',
      command: `expo start dev/preview --port ${PREVIEW_PORT}`,
      env: { EXPO_PUBLIC_API_URL: `http://localhost:${PORT}` },
    },
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: ['auto'] },
);

await Promise.race([api.exit, metros.exit]);
[...api.commands, ...metros.commands].forEach((command) => command.kill());
