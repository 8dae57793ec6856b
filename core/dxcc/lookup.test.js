import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import fc from 'fast-check';
import { ENTITIES } from './countries.generated.js';
import { dxccById, lookupDxcc } from './lookup.js';

const cases = JSON.parse(readFileSync(new URL('fixtures/cases.json', import.meta.url), 'utf8'));

test('finds the entity and zone of 40 model-labelled calls', () => {
  assert.equal(cases.length, 40);
  for (const { call, dxcc, cqZone, why } of cases) {
    const entity = lookupDxcc(call);
    assert.deepEqual([entity?.id ?? null, entity?.cqZone ?? null], [dxcc, cqZone], `${call}: ${why}`);
  }
});

test('the part of a call that gives the location decides its entity', () => {
  assert.deepEqual(
    ['KG4ZZB', 'KG4ZZ', 'KH6ZZB/W0', 'EA8/G9ZZA', 'G9ZZA/P', 'K0ZZB/MM'].map(call => lookupDxcc(call)?.name),
    ['United States', 'Guantanamo Bay', 'United States', 'Canary Islands', 'England', undefined],
  );
});

test('there are 340 entities, with longitude counted eastwards', () => {
  assert.equal(Object.keys(ENTITIES).length, 340);
  assert.deepEqual(dxccById(230), {
    id: 230,
    name: 'Fed. Rep. of Germany',
    continent: 'EU',
    cqZone: 14,
    lat: 51,
    lon: 10,
  });
  assert.equal(dxccById(2), null);
});

test('any text gives an entity or null', () => {
  const holds = text => assert.ok([0, 6].includes(Object.keys(lookupDxcc(text) ?? {}).length));
  fc.assert(fc.property(fc.oneof(fc.string(), fc.stringMatching(/^[A-Z0-9/]{0,9}$/)), holds), {
    seed: 1,
    numRuns: 3000,
  });
});
