/* global window, document */
// A page that hands the browser's services to test/browser/desktop-services.test.js, with no app around them.
import { createRoot } from 'react-dom/client';
import { PageHost } from '../../src/components/PageHost';
import { SpeakerPage } from '../../src/components/SpeakerPage';
import { createServices } from '../../src/redux/services';

const ECHO = '<script>host.onMessage(message => host.post({ echo: message }))</script>';

createServices(() => {}).then(services => {
  const probe = Object.assign(window, { services, heard: [] });
  createRoot(document.getElementById('root')).render(
    <>
      <button onClick={() => probe.onPress?.()}>Press</button>
      <PageHost
        ref={page => void (probe.page = page)}
        html={ECHO}
        title="Echo"
        onReady={() => probe.heard.push('ready')}
        onMessage={message => probe.heard.push(message)}
      />
      <SpeakerPage speaker={services.speaker} />
    </>,
  );
});
