import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { waitFor } from '../../test/support/waitFor.js';
import {
  addStation,
  attachStation,
  createVisitor,
  openOperator,
  openSocket,
  PASSWORD,
  signIn,
  startTestRelay,
} from '../fixtures/relay.js';

describe('the pages', { concurrency: true }, () => {
  test('registration names each problem and keeps what was typed', async t => {
    const { origin, store, hilltop } = await startTestRelay(t);
    const visitor = createVisitor(origin);
    const bad = await visitor.post('/register', { call: 'nodigit', station: hilltop.stationId, password: 'short' });
    assert.equal(bad.status, 400);
    for (const part of ['at least one digit', 'Use 10 to 200', 'value="NODIGIT"', `${hilltop.stationId}" selected`]) {
      assert.ok(bad.html.includes(part), part);
    }
    assert.match((await visitor.post('/register', { call: 'k2ful', password: PASSWORD })).html, /has an account/);
    assert.match(
      (await visitor.post('/register', { call: 'K9X', station: 'x', password: PASSWORD })).html,
      /no longer/,
    );
    assert.equal(store.accounts.find('K9X'), null);
  });

  test('of two registrations of one callsign at once, one succeeds', async t => {
    const { origin } = await startTestRelay(t);
    const register = () => createVisitor(origin).post('/register', { call: 'K9X', password: PASSWORD });
    assert.deepEqual((await Promise.all([register(), register()])).map(({ status }) => status).sort(), [303, 400]);
  });

  test('a club can register from one address, but not without end', async t => {
    const { origin } = await startTestRelay(t);
    const visitor = createVisitor(origin);
    for (let count = 1; count < 240; count++) await visitor.post('/register', { _csrf: '' });
    assert.equal((await visitor.post('/register', { call: 'K8X', password: PASSWORD })).status, 303);
    assert.equal((await visitor.post('/register', { call: 'K9X', password: PASSWORD })).status, 429);
  });

  test('no form works without its CSRF token, or with that of another browser', async t => {
    const { origin, store, hilltop } = await startTestRelay(t);
    const owner = await createVisitor(origin).signIn('K1OWN');
    const foreign = /name="_csrf" value="([^"]+)"/.exec((await createVisitor(origin).get('/sign-in')).html)[1];
    const station = `/stations/${hilltop.stationId}`;
    const guest = `${station}/guests/${hilltop.ids.K4NEW}`;
    const paths = ['/sign-in', '/sign-out', '/register', '/stations', '/access', '/access/x/leave', '/account'];
    for (const path of [...paths, '/account/delete', guest, `${station}/delete`, `${station}/companions/1/revoke`]) {
      for (const _csrf of ['', foreign])
        assert.equal((await owner.post(path, { _csrf, role: 'full' })).status, 403, path);
    }
    assert.equal(store.stations.roleOf(hilltop.stationId, hilltop.ids.K4NEW), 'pending');
  });

  test('what people type stays text', async t => {
    const { origin, store, hilltop } = await startTestRelay(t);
    const markup = '"><script>alert(1)</script>';
    const owner = await createVisitor(origin).signIn('K1OWN');
    const path = (await owner.post('/stations', { name: markup })).location.split('?')[0];
    const stationId = path.split('/')[2];
    store.tokens.issue({ kind: 'companion', accountId: hilltop.ids.K1OWN, stationId, label: markup });
    const pages = await Promise.all(['/', '/register', '/account/delete', path, `${path}/delete`].map(owner.get));
    pages.push(await owner.post('/stations', { name: markup }), await owner.post('/sign-in', { call: markup }));
    for (const { html, headers } of pages) {
      assert.ok(html.includes('&quot;&gt;&lt;script&gt;') && !html.includes('<script'));
      assert.match(headers.get('content-security-policy'), /default-src 'none'/);
    }
    assert.doesNotMatch((await owner.get('/?done=constructor')).html, /class="notice"/);
  });

  test('only its owner sees or changes a station', async t => {
    const { origin, store, hilltop } = await startTestRelay(t);
    const valley = addStation(store, 'Valley', 'K2FUL');
    const other = await createVisitor(origin).signIn('K2FUL');
    const station = `/stations/${hilltop.stationId}`;
    const [companion] = store.tokens.companionsOf(hilltop.stationId);
    assert.equal((await createVisitor(origin).get(station)).location, '/sign-in');
    assert.equal((await other.get(station)).status, 404);
    for (const action of [`guests/${hilltop.ids.K4NEW}`, 'delete', `companions/${companion.id}/revoke`]) {
      assert.equal((await other.post(`${station}/${action}`, { role: 'full' })).status, 404);
    }
    await other.post(`/stations/${valley.stationId}/companions/${companion.id}/revoke`);
    assert.deepEqual(store.tokens.companionsOf(hilltop.stationId), [companion]);
  });

  test('the owner approves, changes and revokes, but can neither make an owner nor stop being one', async t => {
    const { origin, store, hilltop } = await startTestRelay(t);
    const owner = await createVisitor(origin).signIn('K1OWN');
    const roleAfter = async (call, role) => {
      await owner.post(`/stations/${hilltop.stationId}/guests/${hilltop.ids[call]}`, { role });
      return store.stations.roleOf(hilltop.stationId, hilltop.ids[call]);
    };
    assert.equal(await roleAfter('K4NEW', 'listen'), 'listen');
    assert.equal(await roleAfter('K4NEW', 'full'), 'full');
    assert.equal(await roleAfter('K4NEW', 'owner'), 'full');
    assert.equal(await roleAfter('K4NEW', 'none'), null);
    assert.equal(await roleAfter('K4NEW', 'full'), null);
    assert.equal(await roleAfter('K1OWN', 'none'), 'owner');
  });

  test('a station needs a fitting, unused name, and an account owns at most five', async t => {
    const { origin } = await startTestRelay(t);
    const visitor = await createVisitor(origin).signIn('K2FUL');
    const add = name => visitor.post('/stations', { name });
    assert.match((await add(' hilltop ')).html, /has this name/);
    assert.match((await add('Hill\u001b[2J')).html, /invisible/);
    assert.match((await add('x'.repeat(41))).html, /3 to 40/);
    for (let count = 1; count <= 5; count++) assert.equal((await add(`Höhe ${count}`)).status, 303);
    assert.match((await add('One more')).html, /can own 5/);
  });

  test('changing the password needs the old one, and signs everything else out', async t => {
    const { origin, store, hilltop } = await startTestRelay(t);
    const [here, elsewhere] = await Promise.all([1, 2].map(() => createVisitor(origin).signIn('K1OWN')));
    assert.equal((await here.post('/account', { current: 'wrong', password: 'the new password' })).status, 400);
    assert.equal((await here.post('/account', { current: PASSWORD, password: 'the new password' })).status, 303);
    assert.equal((await here.get('/')).status, 200);
    assert.equal((await elsewhere.get('/')).location, '/sign-in');
    assert.equal(store.tokens.find('app', hilltop.tokens.K1OWN), null);
    assert.equal(store.tokens.find('companion', hilltop.token), null);
    assert.equal((await signIn(origin, 'K1OWN')).status, 401);
    assert.equal((await signIn(origin, 'K1OWN', 'the new password')).status, 200);
  });

  test('deleting an account needs its password, and takes its stations with it', async t => {
    const { origin, store } = await startTestRelay(t);
    const owner = await createVisitor(origin).signIn('K1OWN');
    assert.equal((await owner.post('/account/delete', { current: 'wrong' })).status, 400);
    await owner.post('/account/delete', { current: PASSWORD });
    assert.equal(store.accounts.find('K1OWN'), null);
    assert.deepEqual(store.stations.all(), []);
    assert.ok(store.accounts.find('K2FUL'));
  });

  test('the session cookie is hidden from scripts, secure behind TLS, and dead after signing out', async t => {
    const { origin } = await startTestRelay(t);
    const visitor = createVisitor(origin, { 'x-forwarded-proto': 'https' });
    const { headers } = await visitor.post('/sign-in', { call: 'K2FUL', password: PASSWORD });
    assert.match(headers.getSetCookie()[0], /^session=.*HttpOnly; Secure; SameSite=Lax/);
    const secret = visitor.cookies.get('session');
    await visitor.post('/sign-out');
    visitor.cookies.set('session', secret);
    assert.equal((await visitor.get('/')).location, '/sign-in');
  });

  for (const [when, gapAfter] of Object.entries({ 'at once': () => sleep(30), 'after the first is done': waitFor })) {
    test(`a second tap on Create account, ${when}, signs the new account in`, async t => {
      const { origin, store } = await startTestRelay(t);
      const visitor = createVisitor(origin);
      const gap = () => gapAfter(() => store.accounts.find('K9X'));
      const { location } = await visitor.postTwice('/register', { call: 'K9X', password: PASSWORD }, gap);
      assert.match((await visitor.get(location)).html, /Account of K9X[^]*Your account is ready/);
    });

    test(`a second tap on Change password, ${when}, says that it is changed`, async t => {
      const { origin, store, hilltop } = await startTestRelay(t);
      const visitor = await createVisitor(origin).signIn('K1OWN');
      const gap = () => gapAfter(() => !store.tokens.find('app', hilltop.tokens.K1OWN));
      const { location } = await visitor.postTwice(
        '/account',
        { current: PASSWORD, password: 'the new password' },
        gap,
      );
      assert.match((await visitor.get(location)).html, /Password changed/);
      assert.equal((await signIn(origin, 'K1OWN', 'the new password')).status, 200);
    });
  }

  test('no other form minds a second tap, and a change of mind is no second tap', async t => {
    const { origin, store, hilltop } = await startTestRelay(t);
    const owner = await createVisitor(origin).signIn('K1OWN');
    for (const role of ['full', 'listen', 'full']) {
      await owner.post(`/stations/${hilltop.stationId}/guests/${hilltop.ids.K4NEW}`, { role });
      assert.equal(store.stations.roleOf(hilltop.stationId, hilltop.ids.K4NEW), role);
    }
    const twice = async (path, fields, isDone) => (await owner.postTwice(path, fields, () => waitFor(isDone))).location;
    const valleyExists = () => store.stations.isNameTaken('Valley');
    const [path, notice] = (await twice('/stations', { name: 'Valley' }, valleyExists)).split('?');
    assert.equal(notice, 'done=stationAdded');
    assert.match(await twice(`${path}/delete`, {}, () => !valleyExists()), /stationDeleted/);
    const isGone = () => !store.accounts.find('K1OWN');
    assert.match(await twice('/account/delete', { current: PASSWORD }, isGone), /accountDeleted/);
  });

  test('forms are limited for each account, not for the address that a club shares', async t => {
    const { origin } = await startTestRelay(t);
    const [eager, other] = await Promise.all(['K2FUL', 'K3LSN'].map(call => createVisitor(origin).signIn(call)));
    for (let count = 0; count < 60; count++) await eager.post('/stations', { name: 'x' });
    assert.equal((await eager.post('/stations', { name: 'Valley' })).status, 429);
    assert.equal((await eager.get('/')).status, 200);
    assert.equal((await other.post('/stations', { name: 'Valley' })).status, 303);
  });

  test('an invitation works for an account that is signed in, for one that is not, and for a member', async t => {
    const { origin, store, hilltop } = await startTestRelay(t);
    const { stationId: station } = addStation(store, 'Valley', 'K5OWN');
    const link = `/register?station=${station}`;
    const signedIn = await createVisitor(origin).signIn('K2FUL');
    assert.match((await signedIn.get(link)).html, new RegExp(`Use Valley[^]*action="/access"[^]*value="${station}"`));
    assert.equal(store.stations.roleOf(station, hilltop.ids.K2FUL), null);
    assert.equal((await signedIn.get(`/register?station=${hilltop.stationId}`)).location, '/?done=hasAccess');

    const visitor = createVisitor(origin);
    const [, signInPage] = /href="([^"]+)">I have an account/.exec((await visitor.get(link)).html);
    const carriesStation = new RegExp(`name="station" value="${station}"`);
    assert.match((await visitor.get(signInPage)).html, carriesStation);
    assert.match((await visitor.post('/sign-in', { call: 'K3LSN', password: 'wrong', station })).html, carriesStation);
    await visitor.post('/sign-in', { call: 'K3LSN', password: PASSWORD, station });
    assert.equal(store.stations.roleOf(station, hilltop.ids.K3LSN), 'pending');
    assert.match((await visitor.get('/register?station=0')).html, /no longer on this relay/);
  });

  test('the page that follows Revoke no longer lists the guest as connected or transmitting', async t => {
    const { origin, hilltop } = await startTestRelay(t);
    const owner = await createVisitor(origin).signIn('K1OWN');
    await attachStation(t, hilltop).online();
    const guest = await openOperator(t, { ...hilltop, token: hilltop.tokens.K2FUL });
    const path = `/stations/${hilltop.stationId}`;
    await waitFor(async () => {
      guest.client.tune({ offsetHz: 1500, gain: 0.1 });
      return (await owner.get(path)).html.includes('tag tx');
    });
    const { location } = await owner.post(`${path}/guests/${hilltop.ids.K2FUL}`, { role: 'none' });
    assert.doesNotMatch((await owner.get(location)).html, /tag tx|Since 20/);
  });

  test('companions of one computer are told apart, and the one in use is marked', async t => {
    const { origin, store, clock, hilltop } = await startTestRelay(t);
    const { stationId, ids } = hilltop;
    clock.aheadMs = 5000;
    store.tokens.issue({ kind: 'companion', accountId: ids.K1OWN, stationId, label: 'shack-pc' });
    await openSocket(t, hilltop, 'companion');
    const { html } = await (await createVisitor(origin).signIn('K1OWN')).get(`/stations/${stationId}`);
    const rows = html.match(/companions\/\d+\/revoke[^]*?<\/div>/g);
    assert.equal(new Set(rows.map(row => /Signed in .* UTC/.exec(row)[0])).size, 2);
    const inUse = `/${store.tokens.find('companion', hilltop.token).id}/`;
    for (const row of rows) assert.match(row, row.includes(inUse) ? /Connected/ : /Last seen 20/);
  });

  test('an unknown address gets a page that says so', async t => {
    const { origin } = await startTestRelay(t);
    const { status, html } = await createVisitor(origin).get('/nothing');
    assert.equal(status, 404);
    assert.match(html, /no page at this address/);
  });
});
