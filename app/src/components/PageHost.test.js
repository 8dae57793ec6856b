import { render } from '@testing-library/react-native';
import { createRef } from 'react';
import { createWatched } from '../redux/services/watched';
import { OnScreenContext } from './onScreen';
import { PageHost } from './PageHost';

const mockPosted = [];
jest.mock('react-native-webview', () => ({
  WebView: ({ ref }) => void (ref.current = { postMessage: text => mockPosted.push(text) }),
}));

test('a page is sent nothing off the screen, and is told everything again if it missed something', async () => {
  const [onScreen, page] = [createWatched(true), createRef()];
  await render(
    <OnScreenContext value={onScreen}>
      <PageHost ref={page} html="" title="" onReady={() => page.current.post('everything')} />
    </OnScreenContext>,
  );
  onScreen.set(false);
  onScreen.set(true);
  page.current.post('seen');
  onScreen.set(false);
  page.current.post('missed');
  onScreen.set(true);
  expect(mockPosted).toEqual(['"seen"', '"everything"']);
});
