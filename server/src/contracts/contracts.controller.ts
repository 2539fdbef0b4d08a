import { Controller, Get, Param } from '@nestjs/common';
import { ZodResponse } from 'nestjs-zod';
import { CurrentUserId } from '../common/http/principal.decorator.js';
import { IdParamsDto } from '../common/id-params.dto.js';
import { ContractsService } from './contracts.service.js';
import { ContractDetailDto, ContractListDto } from './dto/contract.dto.js';

@Controller('contracts')
export class ContractsController {
  constructor(private readonly contractsService: ContractsService) {}

  @Get()
  @ZodResponse({ status: 200, type: ContractListDto })
  listContracts(@CurrentUserId() userId: string): Promise<ContractListDto> {
    return this.contractsService.listContracts(userId);
  }

  @Get(':id')
  @ZodResponse({ status: 200, type: ContractDetailDto })
  getContract(@CurrentUserId() userId: string, @Param() { id }: IdParamsDto): Promise<ContractDetailDto> {
    return this.contractsService.getContractDetail(userId, id);
  }
}
