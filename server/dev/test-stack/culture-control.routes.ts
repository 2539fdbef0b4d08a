import type { INestApplicationContext } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { z } from 'zod';
import { NotificationPref } from '../../src/culture/notification-pref.entity.js';
import type { FakeServer } from '../fake-server/create-fake-server.js';
import { loadSampleCulture, publishCultureItem } from '../fixtures/load-culture.js';

const deviceSchema = z.object({ deviceId: z.string() });

/** Lets a test in another process act as an editor. Tests share the culture items. */
export function addCultureControlRoutes({ server }: FakeServer, getApp: () => INestApplicationContext): void {
  let sampleLoading: Promise<void> | undefined;

  server.post('/test/sample-culture', async () => {
    await (sampleLoading ??= loadSampleCulture(getApp()));
    return {};
  });

  server.post('/test/culture-items', async ({ body }) => ({
    id: await publishCultureItem(getApp(), z.looseObject({}).parse(body)),
  }));

  server.get('/test/notification-prefs', ({ query }) =>
    getApp().get(DataSource).manager.findOneBy(NotificationPref, deviceSchema.parse(query)),
  );
}
