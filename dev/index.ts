import { App } from '@ondam/app/App';
import { createRuntime } from '@ondam/app/src/runtime/createRuntime';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { DevRoot } from './src/DevRoot';
import { createDevServices } from './src/devServices';
import { FakeServerClient } from './src/FakeServerClient';
import { API_URL, FAKE_SERVER_URL, WEB_URL } from './src/serverUrls';
import { handleTestLoginLinks } from './src/testLoginLinks';

const runtime = createRuntime({ apiUrl: API_URL, webUrl: WEB_URL, services: createDevServices() });

if (FAKE_SERVER_URL) {
  const fakeServer = new FakeServerClient(FAKE_SERVER_URL);
  handleTestLoginLinks(runtime, fakeServer);
  registerRootComponent(() => createElement(DevRoot, { runtime, fakeServer }));
} else {
  registerRootComponent(() => createElement(App, { runtime }));
}
