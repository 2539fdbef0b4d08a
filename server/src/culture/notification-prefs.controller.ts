import { Body, Controller, HttpCode, Put } from '@nestjs/common';
import { CurrentUserId } from '../common/http/principal.decorator.js';
import { Public } from '../rate-limits/public.decorator.js';
import { NotificationPrefDto } from './dto/culture.dto.js';
import { NotificationPrefsService } from './notification-prefs.service.js';

@Controller('notification-prefs')
export class NotificationPrefsController {
  constructor(private readonly prefsService: NotificationPrefsService) {}

  @Public()
  @Put('guest')
  @HttpCode(204)
  saveGuestPref(@Body() body: NotificationPrefDto): Promise<void> {
    return this.prefsService.savePref(null, body);
  }

  @Put('member')
  @HttpCode(204)
  saveMemberPref(@CurrentUserId() userId: string, @Body() body: NotificationPrefDto): Promise<void> {
    return this.prefsService.savePref(userId, body);
  }
}
