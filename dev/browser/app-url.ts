import type { Backend } from '@/dev/backend/backend';

/** The preview's address with the query parameters that dev/preview/options.ts reads. */
export function buildAppUrl(
  previewUrl: string,
  { gateway, printer }: Pick<Backend, 'gateway' | 'printer'>,
  parameters: Record<string, string> = {},
): string {
  const query = new URLSearchParams({
    gateway: gateway.url,
    bluetoothPort: String(printer.port),
    ...parameters,
  });
  return `${previewUrl}/?${query}`;
}
