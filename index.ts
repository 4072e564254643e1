import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './src/app/App';
import { expoDeviceServices } from './src/shared/device/expo';

const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL ?? '';

registerRootComponent(() => createElement(App, { services: expoDeviceServices, serverUrl }));
