import { describe, expect, it } from 'vitest';
import { NotificationPref } from '../src/culture/notification-pref.entity.js';
import { createMember } from './support/members.js';
import { api, database } from './support/stack.js';

describe('notification preferences', () => {
  it("saves a guest's with the hour 8", async () => {
    await api.put('/notification-prefs/guest').send({ deviceId: 'phone-1', dailyLiterature: true }).expect(204);

    expect(await database.findBy(NotificationPref, { deviceId: 'phone-1' })).toMatchObject([
      { userId: null, sendHour: 8 },
    ]);
  });

  it('keeps one row when the guest signs in', async () => {
    const member = await createMember();
    await api.put('/notification-prefs/guest').send({ deviceId: 'phone-2', dailyLiterature: true });

    await member.put('/notification-prefs/member', { deviceId: 'phone-2', dailyLiterature: true, sendHour: 21 });

    expect(await database.findBy(NotificationPref, { deviceId: 'phone-2' })).toMatchObject([
      { userId: member.userId, sendHour: 21 },
    ]);
  });
});
