import { getLocales } from 'expo-localization';
import type { DevPrinterOptions } from '@/dev/fakes/printer-dependencies';
import { pickLanguage, type Language } from '@/domain/language';
import type { TransportFault } from '@/services/transport/transport';

export interface PreviewOptions extends DevPrinterOptions {
  gatewayUrl: string;
  language: Language;
}

/** Reads the page's query parameters; see docs/preview.md. A development build has none. */
export function readPreviewOptions(): PreviewOptions {
  const parameters = new URLSearchParams(globalThis.location?.search);
  const gatewayUrl = parameters.get('gateway') ?? process.env.EXPO_PUBLIC_FOYER_GATEWAY_URL;
  if (!gatewayUrl) {
    throw new Error(
      'Set the gateway parameter or EXPO_PUBLIC_FOYER_GATEWAY_URL, or run npm run dev.',
    );
  }
  const deviceLanguages = getLocales().map(({ languageCode }) => languageCode);
  const bluetoothPort = parameters.get('bluetoothPort');
  return {
    gatewayUrl,
    language: pickLanguage([parameters.get('language'), ...deviceLanguages]),
    bluetoothPrinterAddress: bluetoothPort
      ? { host: '127.0.0.1', port: Number(bluetoothPort) }
      : undefined,
    bluetoothFault: parameters.get('bluetoothFault') as TransportFault | null,
  };
}
