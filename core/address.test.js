import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseAddress, parseHost, parsePort } from './address.js';

test('a port is a whole number from 1 to 65535', () => {
  assert.deepEqual([' 4532 ', '1', '65535'].map(parsePort), [4532, 1, 65535]);
  for (const text of ['', '0', '65536', '45.3', '1e3', '-1', '0x10']) assert.equal(parsePort(text), null, text);
});

test('a host is a name or a whole IPv4 address, and leading zeros are not octal', () => {
  assert.equal(parseHost(' Shack-PC.local '), 'shack-pc.local');
  assert.equal(parseHost('127.000.000.010'), '127.0.0.10');
  for (const text of ['', '127.0.0', '127.0.0.256', '127..0.1', 'two words', 'http://a', 'a\r\nb']) {
    assert.equal(parseHost(text), null, text);
  }
});

test('an address takes the default port only where one is given', () => {
  assert.deepEqual(parseAddress('localhost', 123), { host: 'localhost', port: 123 });
  assert.deepEqual(parseAddress('localhost:41231', 123), { host: 'localhost', port: 41231 });
  for (const text of ['localhost', 'localhost:', 'localhost:1:2', ':123']) assert.equal(parseAddress(text), null, text);
});
