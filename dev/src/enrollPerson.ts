import { type ApiClient, readData } from '@ondam/app/src/api/http/apiClient';
import type { DeviceDescription, PersonalDetails, Tokens } from '@ondam/app/src/api/types';
import type { FakeServerClient } from './FakeServerClient';

interface Enrollment {
  person: PersonalDetails;
  pin: string;
  device: DeviceDescription;
}

/** Signs a person in through the real API: joins if needed, and resets a PIN that was changed or locked. */
export async function enrollPerson(
  api: ApiClient,
  fakeServer: FakeServerClient,
  { person, pin, device }: Enrollment,
): Promise<Tokens> {
  const { verificationId } = await readData(api.POST('/join/sms', { body: person }));
  const code = await fakeServer.readLatestCode(person.phone);
  const { verificationToken, isMember } = await readData(api.POST('/join/verify', { body: { verificationId, code } }));

  const body = { ...device, verificationToken, pin };
  if (!isMember) {
    return readData(api.POST('/join/complete', { body: { ...body, termsAccepted: true } }));
  }
  const { data: tokens } = await api.POST('/auth/devices', { body });
  return tokens ?? readData(api.POST('/auth/pin-reset', { body }));
}
