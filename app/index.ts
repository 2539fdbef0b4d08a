import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './App';
import { getApiUrl } from './src/runtime/apiUrl';
import { createRuntime } from './src/runtime/createRuntime';
import { deviceServices } from './src/services/deviceServices';

const runtime = createRuntime({ apiUrl: getApiUrl(), services: deviceServices });

// Inline requires evaluate App.tsx at this first use. Inside the component, it would hold the splash screen too late.
const rootElement = createElement(App, { runtime });

registerRootComponent(() => rootElement);
