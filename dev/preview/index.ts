/** The development entry point: the real app and drivers, with stand-ins for the device. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { getRandomBytes, randomUUID } from 'expo-crypto';
import { createElement } from 'react';
import { App } from '@/app/App';
import type { AppDependencies } from '@/core/dependencies';
import { createDevPrinterDependencies } from '@/dev/fakes/printer-dependencies';
import { createRelayTcp } from '@/dev/transport/relay-tcp';
import { createHttpApi } from '@/services/api/http-api';
import { readPreviewOptions } from './options';

const { gatewayUrl, language, ...printerOptions } = readPreviewOptions();

const dependencies: AppDependencies = {
  ...createDevPrinterDependencies(createRelayTcp(gatewayUrl), printerOptions),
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

registerRootComponent(() => createElement(App, { dependencies }));
