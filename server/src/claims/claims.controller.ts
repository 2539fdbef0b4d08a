import { Body, Controller, Delete, Get, HttpCode, Param, Patch, Post, Query } from '@nestjs/common';
import { ZodResponse } from 'nestjs-zod';
import { CurrentUserId } from '../common/http/principal.decorator.js';
import { IdParamsDto } from '../common/id-params.dto.js';
import { PageQueryDto } from '../common/pagination.js';
import { ClaimFilingService } from './claim-filing.service.js';
import { ClaimsService } from './claims.service.js';
import { ClaimDto, ClaimPageDto, CreateClaimDto, SubmitClaimDto, UpdateClaimDto } from './dto/claim.dto.js';
import { AccidentQueryDto, PolicyOptionsDto } from './dto/policy-option.dto.js';
import { PolicyOptionsService } from './policy-options.service.js';

@Controller('claims')
export class ClaimsController {
  constructor(
    private readonly claimsService: ClaimsService,
    private readonly filingService: ClaimFilingService,
    private readonly optionsService: PolicyOptionsService,
  ) {}

  @Get()
  @ZodResponse({ status: 200, type: ClaimPageDto })
  listClaims(@CurrentUserId() userId: string, @Query() { cursor }: PageQueryDto): Promise<ClaimPageDto> {
    return this.claimsService.listClaims(userId, cursor);
  }

  @Post()
  @ZodResponse({ status: 201, type: ClaimDto })
  async createDraft(@CurrentUserId() userId: string, @Body() body: CreateClaimDto): Promise<ClaimDto> {
    return this.claimsService.describeClaim(userId, await this.filingService.createDraft(userId, body));
  }

  @Get('policy-options')
  @ZodResponse({ status: 200, type: PolicyOptionsDto })
  listPolicyOptions(@CurrentUserId() userId: string, @Query() accident: AccidentQueryDto): Promise<PolicyOptionsDto> {
    return this.optionsService.listOptions(userId, accident);
  }

  @Get(':id')
  @ZodResponse({ status: 200, type: ClaimDto })
  getClaim(@CurrentUserId() userId: string, @Param() { id }: IdParamsDto): Promise<ClaimDto> {
    return this.claimsService.describeClaim(userId, id);
  }

  @Patch(':id')
  @ZodResponse({ status: 200, type: ClaimDto })
  async updateDraft(
    @CurrentUserId() userId: string,
    @Param() { id }: IdParamsDto,
    @Body() body: UpdateClaimDto,
  ): Promise<ClaimDto> {
    await this.filingService.updateDraft(userId, id, body);
    return this.claimsService.describeClaim(userId, id);
  }

  @Delete(':id')
  @HttpCode(204)
  deleteDraft(@CurrentUserId() userId: string, @Param() { id }: IdParamsDto): Promise<void> {
    return this.filingService.deleteDraft(userId, id);
  }

  /** The body's schema enforces the consent. */
  @Post(':id/submit')
  @ZodResponse({ status: 200, type: ClaimDto })
  async submitClaim(
    @CurrentUserId() userId: string,
    @Param() { id }: IdParamsDto,
    @Body() _consent: SubmitClaimDto,
  ): Promise<ClaimDto> {
    await this.filingService.submitClaim(userId, id);
    return this.claimsService.describeClaim(userId, id);
  }
}
