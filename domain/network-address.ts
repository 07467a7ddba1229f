/** Addresses of printers and card terminals on the local network, as users type them. */
import { z } from 'zod';

export const MAX_PORT = 65_535;

const DIGITS_AND_DOTS = /^[\d.]+$/;
const ipv4Schema = z.ipv4();
const hostnameSchema = z.hostname();

export function isHost(host: string): boolean {
  return (DIGITS_AND_DOTS.test(host) ? ipv4Schema : hostnameSchema).safeParse(host).success;
}

/** Returns null unless `text` is a port number. */
export function parsePort(text: string): number | null {
  const port = /^\d+$/.test(text.trim()) ? Number(text) : 0;
  return port >= 1 && port <= MAX_PORT ? port : null;
}

/**
 * Parses "host" or "host:port"; `port` is null if `text` names none. Accepts spaces around or
 * in place of the dots, a URL as copied from the printer's web page, the commas of a German number
 * pad and the leading zeros of a self-test page ("192.168.001.050"). Returns null otherwise.
 */
export function parseNetworkAddress(text: string): { host: string; port: number | null } | null {
  const addressText = text
    .normalize('NFKC')
    .trim()
    .toLowerCase()
    .replaceAll(',', '.')
    .replace(/\s*([.:])\s*/g, '$1')
    .replace(/^(\d+) +(\d+) +(\d+) +(?=\d)/, '$1.$2.$3.')
    .replace(/^[a-z]+:\/\/|\/$/g, '');
  const [hostText = '', portText, ...extraParts] = addressText.split(':');
  // Resolvers read a number with a leading zero as octal.
  const host = DIGITS_AND_DOTS.test(hostText) ? hostText.replace(/\b0+(?=\d)/g, '') : hostText;
  if (!isHost(host) || extraParts.length > 0) return null;
  if (portText === undefined) return { host, port: null };
  const port = parsePort(portText);
  return port === null ? null : { host, port };
}
