import { createZodDto } from 'nestjs-zod';
import { z } from 'zod';
import { PLATFORMS } from '../device.entity.js';

const deviceSchema = z.object({
  id: z.string(),
  deviceName: z.string(),
  platform: z.enum(PLATFORMS),
  registeredAt: z.iso.datetime(),
  isCurrent: z.boolean(),
});

export class DeviceListDto extends createZodDto(z.object({ items: z.array(deviceSchema) })) {}
