import { AppRegistry } from 'react-native';
import App from './src/App';
import { SpeakerPage } from './src/components/SpeakerPage';
import { createServices } from './src/redux/services';

const services = createServices();

function Root() {
  return (
    <>
      <App services={services} />
      <SpeakerPage speaker={services.speaker} />
    </>
  );
}

AppRegistry.registerComponent('Hamdigi', () => Root);
