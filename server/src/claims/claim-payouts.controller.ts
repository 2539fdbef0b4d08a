import { Body, Controller, Param, Post } from '@nestjs/common';
import { ZodResponse } from 'nestjs-zod';
import { BlockedWhenFrozen } from '../common/http/blocked-when-frozen.decorator.js';
import { CurrentUserId } from '../common/http/principal.decorator.js';
import { IdParamsDto } from '../common/id-params.dto.js';
import { ClaimPayoutsService } from './claim-payouts.service.js';
import { ClaimsService } from './claims.service.js';
import { ClaimDto, RetryPayoutDto } from './dto/claim.dto.js';

@Controller('claims/:id/payout')
export class ClaimPayoutsController {
  constructor(
    private readonly claimsService: ClaimsService,
    private readonly payoutsService: ClaimPayoutsService,
  ) {}

  @BlockedWhenFrozen()
  @Post()
  @ZodResponse({ status: 200, type: ClaimDto })
  async retryPayout(
    @CurrentUserId() userId: string,
    @Param() { id }: IdParamsDto,
    @Body() { payoutAccountId }: RetryPayoutDto,
  ): Promise<ClaimDto> {
    await this.payoutsService.retryPayout(userId, id, payoutAccountId);
    return this.claimsService.describeClaim(userId, id);
  }
}
