import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './App';
import { SERVER_URL } from './src/config/server';
import { nativeDevice } from './src/device/native';

registerRootComponent(() =>
  createElement(App, { device: nativeDevice, serverUrl: SERVER_URL }),
);
