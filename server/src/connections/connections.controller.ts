import { Body, Controller, Delete, Get, HttpCode, Param, Post } from '@nestjs/common';
import { ZodResponse } from 'nestjs-zod';
import { ChallengeDto } from '../challenges/dto/challenge.dto.js';
import { BlockedWhenFrozen } from '../common/http/blocked-when-frozen.decorator.js';
import { CurrentPrincipal, CurrentUserId, type Principal } from '../common/http/principal.decorator.js';
import { IdParamsDto } from '../common/id-params.dto.js';
import { ConnectionsService } from './connections.service.js';
import { ConsentsService } from './consents.service.js';
import {
  ConnectionListDto,
  InstitutionListDto,
  InstitutionSelectionDto,
  LinkInstitutionsDto,
} from './dto/connection.dto.js';

@Controller('connections')
export class ConnectionsController {
  constructor(
    private readonly consentsService: ConsentsService,
    private readonly connectionsService: ConnectionsService,
  ) {}

  @Get()
  @ZodResponse({ status: 200, type: ConnectionListDto })
  listConnections(@CurrentUserId() userId: string): Promise<ConnectionListDto> {
    return this.connectionsService.listConnections(userId);
  }

  @Get('institutions')
  @ZodResponse({ status: 200, type: InstitutionListDto })
  listInstitutions(@CurrentUserId() userId: string): Promise<InstitutionListDto> {
    return this.consentsService.listInstitutions(userId);
  }

  @BlockedWhenFrozen()
  @Post('challenges')
  @ZodResponse({ status: 201, type: ChallengeDto })
  issueChallenge(@CurrentUserId() userId: string, @Body() body: InstitutionSelectionDto): Promise<ChallengeDto> {
    return this.consentsService.issueChallenge(userId, body.institutionCodes);
  }

  @BlockedWhenFrozen()
  @Post()
  @ZodResponse({ status: 201, type: ConnectionListDto })
  async linkInstitutions(
    @CurrentPrincipal() principal: Principal,
    @Body() body: LinkInstitutionsDto,
  ): Promise<ConnectionListDto> {
    await this.consentsService.linkInstitutions(principal, body);
    return this.connectionsService.listConnections(principal.userId);
  }

  @Post('sync')
  @ZodResponse({ status: 202, type: ConnectionListDto })
  async refreshConnections(@CurrentUserId() userId: string): Promise<ConnectionListDto> {
    await this.connectionsService.refreshConnections(userId);
    return this.connectionsService.listConnections(userId);
  }

  @Post(':id/sync')
  @ZodResponse({ status: 202, type: ConnectionListDto })
  async refreshConnection(@CurrentUserId() userId: string, @Param() { id }: IdParamsDto): Promise<ConnectionListDto> {
    await this.connectionsService.refreshConnection(userId, id);
    return this.connectionsService.listConnections(userId);
  }

  @Delete(':id')
  @HttpCode(204)
  unlinkConnection(@CurrentUserId() userId: string, @Param() { id }: IdParamsDto): Promise<void> {
    return this.connectionsService.unlinkConnection(userId, id);
  }
}
