import { Controller, Get } from '@nestjs/common';
import { ZodResponse } from 'nestjs-zod';
import { CurrentUserId } from '../common/http/principal.decorator.js';
import { ActionItemsService } from './action-items.service.js';
import { ActionItemListDto } from './dto/action-item.dto.js';

@Controller('action-items')
export class ActionItemsController {
  constructor(private readonly actionItemsService: ActionItemsService) {}

  @Get()
  @ZodResponse({ status: 200, type: ActionItemListDto })
  listActionItems(@CurrentUserId() userId: string): Promise<ActionItemListDto> {
    return this.actionItemsService.listActionItems(userId);
  }
}
