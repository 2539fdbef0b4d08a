import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createCustomer, enrollCustomer } from '../../../dev/testing/backend';
import { pressButton, pressControl, storeSignIn } from './app';
import { createTestDevice } from './testDevice';

/** A signed-in phone on which the app has not started, so that a test can first arrange data through the API. */
export async function createMember(portfolio = 'full', deviceOverrides = {}) {
  const customer = await createCustomer(portfolio);
  const tokens = await enrollCustomer(customer);
  const device = { ...createTestDevice(), ...deviceOverrides };
  await storeSignIn(device, tokens);
  return { customer, tokens, device };
}

export async function pickAccidentDate(date: string) {
  const pickedDate = new Date(`${date}T00:00`);
  await pressButton(/^Accident date, /);
  if (Platform.OS === 'android') {
    const [{ onValueChange }] = jest.mocked(DateTimePickerAndroid.open).mock.lastCall;
    await act(async () => onValueChange({}, pickedDate));
  } else {
    await act(async () => fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, pickedDate));
    await pressButton('Done');
  }
}

export async function pickFiles(device, buttonName: string, files) {
  device.documentFiles.pickedFiles = files;
  await pressButton(buttonName);
}

export function acceptClaimConsent() {
  return pressControl('checkbox', 'I agree to the use of my health data');
}
