/// <reference types="vite/client" />
import { createRoot } from 'react-dom/client';
import App from '../src/App';
import { SpeakerPage } from '../src/components/SpeakerPage';
import { createServices } from '../src/redux/services/index.web';
import { chooseLanguage, createI18n } from '../src/redux/settings/i18n';

/** @param {string} id */
const element = id => /** @type {HTMLElement} */ (document.getElementById(id));

/** A font's family is its file's name, as on Android. */
async function loadFonts() {
  const urls = import.meta.glob('../assets/fonts/*.{ttf,otf}', { eager: true, query: '?url', import: 'default' });
  const faces = Object.entries(urls).map(
    ([path, url]) => new FontFace(path.replace(/^.*\/|\.\w+$/g, ''), `url(${url})`),
  );
  for (const face of await Promise.all(faces.map(face => face.load()))) document.fonts.add(face);
}

/** The app stays usable, so that what is not stored can be exported. @param {import('../src/redux/services/bridge.web').BridgeEnd} cause */
function showEnd(cause) {
  element('ended').textContent = createI18n().t(`desktop.${cause}`, { lng: chooseLanguage([...navigator.languages]) });
}

Promise.all([createServices(showEnd), loadFonts()]).then(
  ([services]) =>
    createRoot(element('root')).render(
      <>
        <App services={services} />
        <SpeakerPage speaker={services.speaker} />
      </>,
    ),
  // A tab that the host has turned away says so already.
  error => (element('ended').textContent ? undefined : Promise.reject(error)),
);
