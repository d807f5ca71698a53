import { App } from '@/app/app';
import { createDeviceServices } from '@/lib/device';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { BrowserPreview } from './browser/browser-preview';
import { createFakeWindHintSource } from './fakes/wind-hint-sources';

const deviceServices = createDeviceServices();
const phoneServices = {
  ...deviceServices,
  windHintSource: createFakeWindHintSource(deviceServices.clock),
};

function DevelopmentRoot() {
  return Platform.OS === 'web' ? <BrowserPreview /> : <App services={phoneServices} />;
}

registerRootComponent(DevelopmentRoot);
