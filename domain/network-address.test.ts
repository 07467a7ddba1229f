import { parseNetworkAddress, parsePort } from './network-address';

describe('parseNetworkAddress', () => {
  it.each([
    ['192.168.1.50', '192.168.1.50', null],
    ['  192.168.1.50 ', '192.168.1.50', null],
    ['192. 168. 1. 50', '192.168.1.50', null],
    ['192 168 1 50', '192.168.1.50', null],
    ['192.168.1.50:9100', '192.168.1.50', 9100],
    [' 192.168.1.50 : 9101 ', '192.168.1.50', 9101],
    ['192,168,1,50', '192.168.1.50', null],
    ['192.168.000.050', '192.168.0.50', null],
    ['http://192.168.1.50/', '192.168.1.50', null],
    ['Kasse-01.local', 'kasse-01.local', null],
  ])('reads %j', (text, host, port) => {
    expect(parseNetworkAddress(text)).toEqual({ host, port });
  });

  it.each([
    '',
    '192.168.1',
    '192.168.1.256',
    '192.168.1.5 0',
    '192.168.1.50:',
    '192.168.1.50:70000',
    '192.168.1.50:9100:1',
    'front desk',
  ])('returns null for %j', (text) => {
    expect(parseNetworkAddress(text)).toBeNull();
  });
});

describe('parsePort', () => {
  it('ignores surrounding spaces', () => {
    expect(parsePort(' 9100 ')).toBe(9100);
  });

  it.each(['', '0', '65536', '91.5', '1e3'])('returns null for %j', (text) => {
    expect(parsePort(text)).toBeNull();
  });
});
