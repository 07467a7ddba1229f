/** The `extra` values that app.config.js compiles into a build. */
export interface BuildSettings {
  serverUrl?: string;
  isHttpAllowed?: boolean;
}

/** Throws unless the build has a server address that it may send credentials to. */
export function getServerUrl({ serverUrl, isHttpAllowed }: BuildSettings): string {
  if (!serverUrl) throw new Error('FOYER_SERVER_URL was not set when this app was built');
  if (!serverUrl.startsWith('https://') && isHttpAllowed !== true) {
    throw new Error(`FOYER_SERVER_URL must start with https://, but is "${serverUrl}"`);
  }
  return serverUrl;
}
