import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isLocator, locatorToLatLon, normalizeLocator } from './locator.js';

test('a locator has 4 or 6 characters, and RR73 is none', () => {
  const typed = ['io91', ' JO62qm', 'RR73', 'SS00', 'JO6', 'JO62YY', ''];
  assert.deepEqual(typed.map(normalizeLocator).filter(isLocator), ['IO91', 'JO62QM']);
});

test('a locator stands for the middle of its square', () => {
  assert.deepEqual(locatorToLatLon('IO91'), { lat: 51.5, lon: -1 });
  const { lat, lon } = locatorToLatLon('FN31PR');
  assert.deepEqual([lat.toFixed(3), lon.toFixed(3)], ['41.729', '-72.708']);
  assert.equal(locatorToLatLon('RR73'), null);
});
