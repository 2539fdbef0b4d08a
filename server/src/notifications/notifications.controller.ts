import { Controller, Get, HttpCode, Param, Post, Query } from '@nestjs/common';
import { ZodResponse } from 'nestjs-zod';
import { CurrentUserId } from '../common/http/principal.decorator.js';
import { IdParamsDto } from '../common/id-params.dto.js';
import { PageQueryDto } from '../common/pagination.js';
import { NotificationPageDto, UnreadCountDto } from './dto/notification.dto.js';
import { NotificationsService } from './notifications.service.js';

@Controller('notifications')
export class NotificationsController {
  constructor(private readonly notificationsService: NotificationsService) {}

  @Get()
  @ZodResponse({ status: 200, type: NotificationPageDto })
  listNotifications(@CurrentUserId() userId: string, @Query() { cursor }: PageQueryDto): Promise<NotificationPageDto> {
    return this.notificationsService.listNotifications(userId, cursor);
  }

  @Get('unread-count')
  @ZodResponse({ status: 200, type: UnreadCountDto })
  async countUnread(@CurrentUserId() userId: string): Promise<UnreadCountDto> {
    return { unreadCount: await this.notificationsService.countUnread(userId) };
  }

  @Post('read-all')
  @HttpCode(204)
  markAllRead(@CurrentUserId() userId: string): Promise<void> {
    return this.notificationsService.markAllRead(userId);
  }

  @Post(':id/read')
  @HttpCode(204)
  markRead(@CurrentUserId() userId: string, @Param() { id }: IdParamsDto): Promise<void> {
    return this.notificationsService.markRead(userId, id);
  }
}
