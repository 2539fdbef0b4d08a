import { Controller, Delete, Get, HttpCode, Param } from '@nestjs/common';
import { ZodResponse } from 'nestjs-zod';
import { CurrentSessionId, CurrentUserId } from '../common/http/principal.decorator.js';
import { IdParamsDto } from '../common/id-params.dto.js';
import { DevicesService } from './devices.service.js';
import { DeviceListDto } from './dto/device.dto.js';

@Controller('devices')
export class DevicesController {
  constructor(private readonly devicesService: DevicesService) {}

  @Get()
  @ZodResponse({ status: 200, type: DeviceListDto })
  async listDevices(@CurrentSessionId() sessionId: string): Promise<DeviceListDto> {
    const currentDevice = await this.devicesService.getSessionDevice(sessionId);
    const devices = await this.devicesService.listDevices(currentDevice.userId);
    return {
      items: devices.map((device) => ({
        ...device,
        registeredAt: device.registeredAt.toISOString(),
        isCurrent: device.id === currentDevice.id,
      })),
    };
  }

  @Delete(':id')
  @HttpCode(204)
  removeDevice(@CurrentUserId() userId: string, @Param() { id }: IdParamsDto): Promise<void> {
    return this.devicesService.removeDevice(userId, id);
  }
}
