/** The development entry point: the real app and drivers, with stand-ins for the device. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { getRandomBytes, randomUUID } from 'expo-crypto';
import { createElement, use, type ReactElement } from 'react';
import { App } from '@/app/App';
import type { AppDependencies } from '@/core/dependencies';
import { createDevPrinterDependencies } from '@/dev/fakes/printer-dependencies';
import { createRelayTcp } from '@/dev/transport/relay-tcp';
import { createHttpApi } from '@/services/api/http-api';
import { createZvtTerminal } from '@/services/card-terminal/zvt/zvt-terminal';
import { installBarcodeDetectorStandIn } from './barcode-detector';
import { readPreviewOptions } from './options';
import { clearStaleStorage } from './stale-storage';

const { gatewayUrl, language, ...printerOptions } = readPreviewOptions();
const connectTcp = createRelayTcp(gatewayUrl);
const storageCleanup = clearStaleStorage(gatewayUrl);

const dependencies: AppDependencies = {
  ...createDevPrinterDependencies(connectTcp, printerOptions),
  createCardTerminal: (settings) => createZvtTerminal(connectTcp, settings),
  api: createHttpApi(`${gatewayUrl}/api`),
  storage: AsyncStorage,
  // A browser has no keychain, and the preview holds only test logins.
  secureStorage: AsyncStorage,
  createUuid: randomUUID,
  getRandomBytes,
  getDeviceTime: Date.now,
  language,
  deviceName: 'Preview',
};

function Preview(): ReactElement {
  use(storageCleanup);
  return createElement(App, { dependencies });
}

installBarcodeDetectorStandIn();
registerRootComponent(Preview);
