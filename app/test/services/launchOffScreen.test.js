// The phone's entry point with all its views, on the real store, behind a locked screen.
import { act, fireEvent, render } from '@testing-library/react-native/pure';
import { Profiler } from 'react';
import { AppRegistry, Platform } from 'react-native';
import { createSpeaker } from '../../src/redux/services/speaker';
import { createWatched } from '../../src/redux/services/watched';
import { cqPressed } from '../../src/redux/contact/slice';
import { goOnAir, wait } from '../onAir';

const mockPosted = [];
let mockServices;
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('../../src/redux/services', () => ({ createServices: () => mockServices }));
jest.mock('react-native-webview', () => ({
  WebView: ({ ref }) =>
    void require('react').useImperativeHandle(ref, () => ({ postMessage: text => mockPosted.push(text) })),
}));
// The views get the store that the test has put on the air.
jest.mock('../../src/redux/store', () => {
  let app;
  return { createStore: services => (app ??= jest.requireActual('../../src/redux/store').createStore(services)) };
});

/** Only Android runs on off the screen. */
const SLOTS = Platform.OS === 'android' ? 240 : 8;
const CALLER = { 1: 'G9ZZA K0ZZB EN34', 3: 'G9ZZA K0ZZB R-05', 5: 'G9ZZA K0ZZB 73' };

test('an hour off the screen renders and posts nothing, loses nothing, and ends in one render', async () => {
  const onScreen = createWatched(true);
  const app = await goOnAir({ wholeAudio: true, services: { onScreen, speaker: createSpeaker() } });
  mockServices = app.services;
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../index');
  const Root = register.mock.calls[0][1]();
  let renders = 0;
  // A list measures its new rows in nested updates, which belong to the same render and frame.
  const view = await render(
    <Profiler id="app" onRender={(_, phase) => (renders += Number(phase !== 'nested-update'))}>
      <Root />
    </Profiler>,
  );
  async function count(work) {
    renders = mockPosted.length = 0;
    await act(work);
    return { renders, posts: mockPosted.length };
  }

  for (const tab of view.getAllByRole('tab').reverse()) await fireEvent.press(tab);
  // Some views wait to be measured, and jest has no layout engine.
  const nativeEvent = { layout: { x: 0, y: 0, width: 390, height: 700 } };
  for (const box of view.container.queryAll(({ props }) => props.onLayout))
    await fireEvent(box, 'layout', { nativeEvent, persist() {} });
  await act(() => app.dispatch(cqPressed()));
  const seen = await count(() => wait(5000));
  expect(Math.min(seen.renders, seen.posts)).toBeGreaterThan(0);

  const unseen = await count(async () => {
    onScreen.set(false);
    app.services.appState.set('background');
    for (let slot = 0; slot < SLOTS; slot++) {
      await app.untilDecodesOf(slot);
      const text = CALLER[slot] ?? (slot === SLOTS - 1 ? 'CQ JA1ZZD PM95' : 'CQ F9ZZC JN18');
      app.hear(text);
      expect(app.state().decodes.slots[0].decodes).toMatchObject([{ text }]);
    }
  });
  expect(unseen).toEqual({ renders: 0, posts: 0 });
  expect(app.state().decodes.slots.filter(slot => slot.gapEndMs)).toEqual([]);
  expect([...app.services.storage.data.values()].join()).toContain('K0ZZB');
  expect(view.queryAllByLabelText(/JA1ZZD/)).toEqual([]);

  const back = await count(() => {
    app.services.appState.set('active');
    onScreen.set(true);
  });
  expect(back).toEqual({ renders: 1, posts: 0 });
  expect(view.queryAllByLabelText(/JA1ZZD/)).not.toEqual([]);
  const after = await count(() => wait(2000));
  expect(Math.min(after.renders, after.posts)).toBeGreaterThan(0);
  await view.unmount();
}, 600_000);
