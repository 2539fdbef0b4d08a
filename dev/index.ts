import { createRuntime } from '@ondam/app/src/runtime/createRuntime';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { DevRoot } from './src/DevRoot';
import { devServices } from './src/devServices';
import { FakeServerClient } from './src/FakeServerClient';
import { API_URL, FAKE_SERVER_URL } from './src/serverUrls';
import { handleTestLoginLinks } from './src/testLoginLinks';

const runtime = createRuntime({ apiUrl: API_URL, services: devServices });
const fakeServer = new FakeServerClient(FAKE_SERVER_URL);

handleTestLoginLinks(runtime, fakeServer);
registerRootComponent(() => createElement(DevRoot, { runtime, fakeServer }));
