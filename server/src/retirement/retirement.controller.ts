import { Body, Controller, Get, Post } from '@nestjs/common';
import { ZodResponse } from 'nestjs-zod';
import { CurrentUserId } from '../common/http/principal.decorator.js';
import { RetirementGoalDto, RetirementOverviewDto, RetirementPlanDto } from './dto/retirement.dto.js';
import { RetirementService } from './retirement.service.js';

@Controller('retirement')
export class RetirementController {
  constructor(private readonly retirementService: RetirementService) {}

  @Get()
  @ZodResponse({ status: 200, type: RetirementOverviewDto })
  getOverview(@CurrentUserId() userId: string): Promise<RetirementOverviewDto> {
    return this.retirementService.getOverview(userId);
  }

  @Post('preview')
  @ZodResponse({ status: 200, type: RetirementPlanDto })
  previewPlan(@CurrentUserId() userId: string, @Body() goal: RetirementGoalDto): Promise<RetirementPlanDto> {
    return this.retirementService.previewPlan(userId, goal);
  }

  @Post()
  @ZodResponse({ status: 201, type: RetirementPlanDto })
  savePlan(@CurrentUserId() userId: string, @Body() goal: RetirementGoalDto): Promise<RetirementPlanDto> {
    return this.retirementService.savePlan(userId, goal);
  }
}
