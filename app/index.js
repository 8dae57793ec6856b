import { AppRegistry } from 'react-native';
import App from './src/App';
import { OnScreenContext } from './src/components/onScreen';
import { SpeakerPage } from './src/components/SpeakerPage';
import { createServices } from './src/redux/services';

const services = createServices();

function Root() {
  return (
    <OnScreenContext value={services.onScreen}>
      <App services={services} />
      <SpeakerPage speaker={services.speaker} />
    </OnScreenContext>
  );
}

AppRegistry.registerComponent('Hamdigi', () => Root);
