import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/app/app';
import { createDeviceServices } from '@/lib/device';

const services = createDeviceServices();

registerRootComponent(() => createElement(App, { services }));
