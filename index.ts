import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from './src/App';
import { readAppConfig } from './src/core/config/appConfig';
import { createPhoneServices } from './src/core/services/phone/createPhoneServices';

void preventAutoHideAsync();

const services = createPhoneServices(readAppConfig());

registerRootComponent(() => createElement(App, { services }));
