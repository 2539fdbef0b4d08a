import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './App';
import { getApiUrl } from './src/runtime/apiUrl';
import { createRuntime } from './src/runtime/createRuntime';
import { deviceServices } from './src/services/deviceServices';

const runtime = createRuntime({ apiUrl: getApiUrl(), services: deviceServices });

registerRootComponent(() => createElement(App, { runtime }));
