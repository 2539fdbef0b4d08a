import { launchApp, storeSignIn } from './app';
import { createStubApi, TOKENS } from './stubApi';
import { createTestDevice } from './testDevice';

export function launchStubbedGuest(path: string, handlers = {}) {
  return launchApp(createTestDevice(createStubApi(handlers)), path);
}

export async function launchStubbedMember(path: string, handlers = {}) {
  const device = createTestDevice(createStubApi(handlers));
  await storeSignIn(device, TOKENS);
  await launchApp(device, path);
  return device;
}
