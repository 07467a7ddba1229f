import type { GetRandomBytes } from '@/domain/ids';
import type { Language } from '@/domain/language';
import type { Api } from '@/services/api/api';
import type { CreateCardTerminal } from '@/services/card-terminal/card-terminal';
import type { PrinterDependencies } from '@/services/printer/dependencies';
import type { KeyValueStorage, SecureStorage } from '@/services/storage/storage';

/** Everything that needs a device or a network. The entry point passes it to `App`. */
export interface AppDependencies extends PrinterDependencies {
  api: Api;
  createCardTerminal: CreateCardTerminal;
  storage: KeyValueStorage;
  secureStorage: SecureStorage;
  createUuid: () => string;
  getRandomBytes: GetRandomBytes;
  /** The device's clock in Unix milliseconds. It can be wrong: records use `getServerTime`. */
  getDeviceTime: () => number;
  language: Language;
  deviceName: string;
}
