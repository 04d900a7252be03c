import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './App';
import { readServerUrl } from './src/config/server';
import { nativeDevice } from './src/device/native';

const serverUrl = readServerUrl();

registerRootComponent(() =>
  createElement(App, { device: nativeDevice, serverUrl }),
);
