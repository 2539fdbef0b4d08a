import { Controller, Get } from '@nestjs/common';
import { ZodResponse } from 'nestjs-zod';
import { CurrentUserId } from '../common/http/principal.decorator.js';
import { mapToSecurityDeviceDto, SecurityDeviceListDto } from './dto/security-device.dto.js';
import { RegistrationsService } from './registrations.service.js';
import { SecurityDevicesService } from './security-devices.service.js';

@Controller('security-devices')
export class SecurityDevicesController {
  constructor(
    private readonly securityDevicesService: SecurityDevicesService,
    private readonly registrationsService: RegistrationsService,
  ) {}

  @Get()
  @ZodResponse({ status: 200, type: SecurityDeviceListDto })
  async listSecurityDevices(@CurrentUserId() userId: string): Promise<SecurityDeviceListDto> {
    const securityDevices = await this.securityDevicesService.listRegisteredDevices(userId);
    return {
      items: securityDevices.map(mapToSecurityDeviceDto),
      serverTime: new Date().toISOString(),
      registrationHoldSeconds: await this.registrationsService.getHoldSeconds(userId),
    };
  }
}
