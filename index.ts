/** The production entry point: the app with the device's real adapters. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { getRandomBytes, randomUUID } from 'expo-crypto';
import { modelName } from 'expo-device';
import { getLocales } from 'expo-localization';
import { createElement } from 'react';
import { App } from '@/app/App';
import type { AppDependencies } from '@/core/dependencies';
import { pickLanguage } from '@/domain/language';
import { createHttpApi } from '@/services/api/http-api';
import { getServerUrl } from '@/services/api/server-url';
import { createZvtTerminal } from '@/services/card-terminal/zvt/zvt-terminal';
import { createPrinterDependencies } from '@/services/printer/dependencies';
import { keychainStorage } from '@/services/storage/keychain-storage';
import { createDeviceBluetooth } from '@/services/transport/device-bluetooth';
import { connectDeviceTcp } from '@/services/transport/device-tcp';

const dependencies: AppDependencies = {
  ...createPrinterDependencies(connectDeviceTcp, createDeviceBluetooth()),
  createCardTerminal: (settings) => createZvtTerminal(connectDeviceTcp, settings),
  api: createHttpApi(getServerUrl(Constants.expoConfig?.extra ?? {})),
  storage: AsyncStorage,
  secureStorage: keychainStorage,
  createUuid: randomUUID,
  getRandomBytes,
  getDeviceTime: Date.now,
  language: pickLanguage(getLocales().map(({ languageCode }) => languageCode)),
  deviceName: modelName ?? 'Foyer',
};

registerRootComponent(() => createElement(App, { dependencies }));
