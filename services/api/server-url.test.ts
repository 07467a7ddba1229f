import { getServerUrl } from './server-url';

describe('getServerUrl', () => {
  it('accepts HTTPS', () => {
    expect(getServerUrl({ serverUrl: 'https://foyer.example' })).toBe('https://foyer.example');
  });

  it('refuses plain HTTP in a production build', () => {
    expect(() => getServerUrl({ serverUrl: 'http://foyer.example' })).toThrow('https://');
  });

  it('accepts plain HTTP in a development build', () => {
    const settings = { serverUrl: 'http://127.0.0.1:3000', isHttpAllowed: true };

    expect(getServerUrl(settings)).toBe('http://127.0.0.1:3000');
  });

  it('refuses a build without an address', () => {
    expect(() => getServerUrl({})).toThrow('FOYER_SERVER_URL was not set');
  });
});
