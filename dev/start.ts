/** `npm run dev` and `npm run dev:device`: database, simulators, server and Expo, until Ctrl-C. */
import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import getPort from 'get-port';
import { lanNetwork } from 'lan-network';
import { type Backend, startBackend } from '@/dev/backend/backend';
import { getDevelopmentDatabaseUrl, recreateDevelopmentDatabase } from '@/dev/backend/databases';
import { type ExpoProcess, startExpo } from '@/dev/backend/expo-process';
import { startConsole } from '@/dev/console';
import { ACCOUNTING_SETTINGS } from '@/dev/seed/accounting';
import { seedCardTerminal } from '@/dev/seed/card-terminal';
import { ORGANISER_LOGIN, TEST_CASHIERS } from '@/dev/seed/logins';
import { seedOrganisation } from '@/dev/seed/organisation';
import { seedOnlineSales } from '@/dev/simulators/shop/venue/online-sales';
import { storeSettings } from '@/server/src/accounting/settings';
import { exitWithError } from '@/server/src/startup-error';

const LOOPBACK_HOST = '127.0.0.1';
const BUNDLER_POLL_INTERVAL_MS = 250;
const PREFERRED_PORTS = { console: 4000, server: 3000, expo: 8081 };

function printSummary(consoleUrl: string, serverUrl: string): void {
  const cashierLines = Object.entries(TEST_CASHIERS).map(
    ([role, { name, pin }]) => `    ${name.padEnd(14)} PIN ${pin}  ${role}`,
  );
  console.log(`
  Foyer console  ${consoleUrl}
  Server         ${serverUrl}

  Test logins
    ${ORGANISER_LOGIN.email}  password ${ORGANISER_LOGIN.password}
${cashierLines.join('\n')}

  The first load bundles the app, which takes about a minute. Ctrl-C stops everything.
`);
}

function startPreviewBundler(port: number, backend: Backend): ExpoProcess {
  return startExpo(['--dev-client', '--localhost', '--port', String(port), 'dev/preview'], {
    environment: {
      EXPO_PUBLIC_FOYER_GATEWAY_URL: backend.gateway.url,
      EXPO_OFFLINE: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
    },
    isInteractive: false,
  });
}

function startDeviceBundler(port: number, serverUrl: string): ExpoProcess {
  return startExpo(['--dev-client', '--port', String(port)], {
    environment: { FOYER_SERVER_URL: serverUrl, FOYER_BUILD_PROFILE: 'development' },
    isInteractive: true,
  });
}

/** A console that is opened earlier shows a connection error in place of the app. */
async function waitForBundler(previewUrl: string): Promise<void> {
  while (!(await fetch(`${previewUrl}/status`).catch(() => null))) {
    await sleep(BUNDLER_POLL_INTERVAL_MS, undefined, { ref: false });
  }
}

async function runDevelopment(): Promise<void> {
  const { device: isForDevice = false, host: requestedHost } = parseArgs({
    options: { device: { type: 'boolean' }, host: { type: 'string' } },
  }).values;
  const stopRequest = new Promise((resolve) => {
    process.on('SIGINT', resolve).on('SIGTERM', resolve).on('SIGHUP', resolve);
  });

  const databaseUrl = getDevelopmentDatabaseUrl();
  await recreateDevelopmentDatabase(databaseUrl);
  const host = isForDevice ? (requestedHost ?? (await lanNetwork()).address) : LOOPBACK_HOST;
  const serverPort = await getPort({ port: PREFERRED_PORTS.server });
  const serverUrl = `http://${host}:${serverPort}`;
  const backend = await startBackend({
    databaseUrl,
    settings: {
      HOST: host === LOOPBACK_HOST ? host : '0.0.0.0',
      PORT: String(serverPort),
      PUBLIC_URL: serverUrl,
    },
  });

  seedOnlineSales(backend.shop, Date.now());
  // A phone cannot reach the simulators on this computer's loopback; it uses real hardware.
  const organisation = await seedOrganisation(backend, { hasPrinter: !isForDevice });
  if (!isForDevice) await seedCardTerminal(backend, organisation.id, organisation.register.id);
  await storeSettings(backend.database, organisation.id, ACCOUNTING_SETTINGS);

  const expoPort = await getPort({ port: PREFERRED_PORTS.expo });
  const expo = isForDevice
    ? startDeviceBundler(expoPort, serverUrl)
    : startPreviewBundler(expoPort, backend);
  const previewUrl = `http://localhost:${expoPort}`;
  const developmentConsole = await startConsole({
    backend,
    previewUrl,
    port: await getPort({ port: PREFERRED_PORTS.console }),
  });
  void waitForBundler(previewUrl).then(() => printSummary(developmentConsole.url, serverUrl));

  await Promise.race([stopRequest, expo.exit]);
  await Promise.all([expo.stop(), developmentConsole.stop()]);
  await backend.stop();
}

runDevelopment().catch(exitWithError);
