import { Body, Controller, Get, Param, Patch, Post, Query } from '@nestjs/common';
import { ZodResponse } from 'nestjs-zod';
import { AuditLogService } from '../audit-log/audit-log.service.js';
import { AuditPageDto, AuditQueryDto } from '../audit-log/dto/audit-entry.dto.js';
import { IdParamsDto } from '../common/id-params.dto.js';
import {
  CreateStaffAccountDto,
  mapToStaffAccountDto,
  SetupInvitationDto,
  StaffAccountDto,
  StaffAccountListDto,
  UpdateStaffAccountDto,
} from './dto/staff.dto.js';
import { StaffAccount } from './staff-account.entity.js';
import { StaffAccountsService } from './staff-accounts.service.js';
import { CurrentStaff, StaffOnly } from './staff.guard.js';

@StaffOnly('admin')
@Controller('staff')
export class StaffAdminController {
  constructor(
    private readonly accountsService: StaffAccountsService,
    private readonly auditLogService: AuditLogService,
  ) {}

  @Get('accounts')
  @ZodResponse({ status: 200, type: StaffAccountListDto })
  async listAccounts(): Promise<StaffAccountListDto> {
    const accounts = await this.accountsService.listAccounts();
    return { items: accounts.map(mapToStaffAccountDto) };
  }

  @Post('accounts')
  @ZodResponse({ status: 201, type: SetupInvitationDto })
  createAccount(@CurrentStaff() admin: StaffAccount, @Body() body: CreateStaffAccountDto): Promise<SetupInvitationDto> {
    return this.accountsService.createAccount(body, admin);
  }

  @Patch('accounts/:id')
  @ZodResponse({ status: 200, type: StaffAccountDto })
  async updateAccount(
    @CurrentStaff() admin: StaffAccount,
    @Param() { id }: IdParamsDto,
    @Body() body: UpdateStaffAccountDto,
  ): Promise<StaffAccountDto> {
    return mapToStaffAccountDto(await this.accountsService.updateAccount(admin, id, body));
  }

  @Post('accounts/:id/reset')
  @ZodResponse({ status: 200, type: SetupInvitationDto })
  resetAccount(@CurrentStaff() admin: StaffAccount, @Param() { id }: IdParamsDto): Promise<SetupInvitationDto> {
    return this.accountsService.resetAccount(admin, id);
  }

  @Get('audit-log')
  @ZodResponse({ status: 200, type: AuditPageDto })
  listAuditEntries(@Query() query: AuditQueryDto): Promise<AuditPageDto> {
    return this.auditLogService.listEntries(query);
  }
}
