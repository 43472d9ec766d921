// Starts the API, Metro for the phone and the browser preview. Ctrl-C stops all three.
import concurrently from 'concurrently';
import { existsSync } from 'node:fs';
import { networkInterfaces } from 'node:os';

if (!existsSync('server/node_modules')) {
  console.error("The server's packages are missing. Run: npm ci --prefix server");
  process.exit(1);
}

const PORT = process.env.PORT ?? '4000';
const METRO_PORT = process.env.METRO_PORT ?? '8081';
const PREVIEW_PORT = process.env.PREVIEW_PORT ?? '8082';

// On a phone, localhost is the phone, so it needs this machine's address on the network.
const networkAddress = Object.values(networkInterfaces())
  .flat()
  .find(({ family, internal }) => family === 'IPv4' && !internal);
const host = networkAddress?.address ?? 'localhost';
const phoneApiUrl = process.env.EXPO_PUBLIC_API_URL ?? `http://${host}:${PORT}`;

console.log(`
  Browser preview   http://localhost:${PREVIEW_PORT}
  Metro (phone)     http://${host}:${METRO_PORT}
  API (phone)       ${phoneApiUrl}
`);

const { result } = concurrently(
  [
    { name: 'api', command: 'npm run --silent dev --prefix server', env: { PORT } },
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
result.catch(() => process.exit(1));
