import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { type EntityManager, Repository } from 'typeorm';
import { getCurrentYear } from '../common/dates.js';
import type { Contract } from '../contracts/contract.entity.js';
import { ContractsService } from '../contracts/contracts.service.js';
import { estimateAdditionalCredit, estimateTaxCredit, type SalaryBand } from '../contracts/tax-credit.js';
import { UsersService } from '../users/users.service.js';
import type { ContributionDto, TaxCreditDto, TaxCreditPreviewDto } from './dto/tax-credit.dto.js';
import { TaxProfile } from './tax-profile.entity.js';

/** Has the smaller rate, so that an estimate without the member's choice is not too high. */
const DEFAULT_SALARY_BAND: SalaryBand = 'higher';

@Injectable()
export class TaxCreditService {
  constructor(
    @InjectRepository(TaxProfile) private readonly profiles: Repository<TaxProfile>,
    private readonly usersService: UsersService,
    private readonly contractsService: ContractsService,
  ) {}

  async getEstimate(userId: string): Promise<TaxCreditDto> {
    const [pensions, salaryBand] = await Promise.all([this.listPensions(userId), this.findSalaryBand(userId)]);
    return {
      ...estimateTaxCredit(pensions, salaryBand ?? DEFAULT_SALARY_BAND),
      year: getCurrentYear(),
      salaryBand,
    };
  }

  async previewContribution(userId: string, contribution: ContributionDto): Promise<TaxCreditPreviewDto> {
    const [pensions, salaryBand] = await Promise.all([this.listPensions(userId), this.findSalaryBand(userId)]);
    return estimateAdditionalCredit(pensions, salaryBand ?? DEFAULT_SALARY_BAND, contribution);
  }

  saveSalaryBand(userId: string, salaryBand: SalaryBand): Promise<void> {
    return this.profiles.manager.transaction(async (manager) => {
      await this.usersService.lockMember(manager, userId);
      await manager.upsert(TaxProfile, { userId, salaryBand }, ['userId']);
    });
  }

  async deleteProfile(manager: EntityManager, userId: string): Promise<void> {
    await manager.delete(TaxProfile, { userId });
  }

  private async findSalaryBand(userId: string): Promise<SalaryBand | null> {
    const profile = await this.profiles.findOneBy({ userId });
    return profile?.salaryBand ?? null;
  }

  private async listPensions(userId: string): Promise<Contract[]> {
    await this.contractsService.assertSynced(userId);
    return this.contractsService.listContractsOfType(userId, 'pension');
  }
}
