import { Injectable } from '@nestjs/common';
import { ContractsService } from '../contracts/contracts.service.js';
import { CoverageService } from '../coverage/coverage.service.js';
import { sortByProductName } from '../coverage/policy.js';
import { ELIGIBILITIES, getEligibility, isPastClaimPeriod, validateAccidentDate } from './claim-eligibility.js';
import type { AccidentQueryDto, PolicyOptionsDto } from './dto/policy-option.dto.js';
import { coversTreatment, listTreatmentBenefits } from './treatment-benefits.js';

/** Tells the member which policies an accident can be claimed on. */
@Injectable()
export class PolicyOptionsService {
  constructor(
    private readonly contractsService: ContractsService,
    private readonly coverageService: CoverageService,
  ) {}

  async listOptions(userId: string, accident: AccidentQueryDto): Promise<PolicyOptionsDto> {
    const { accidentDate, treatmentType } = accident;
    validateAccidentDate(accidentDate);
    const [contracts, linkedCoverage] = await Promise.all([
      this.contractsService.listContractsOfType(userId, 'insurance'),
      this.coverageService.getLinkedCoverage(userId),
    ]);
    const options = sortByProductName(contracts).map((contract) => ({
      ...contract,
      eligibility: getEligibility(contract, accident),
      benefits: listTreatmentBenefits(contract.benefits, treatmentType),
    }));
    return {
      policies: ELIGIBILITIES.flatMap((eligibility) => options.filter((option) => option.eligibility === eligibility)),
      linkedPolicies: linkedCoverage.policies.filter(({ benefits }) => coversTreatment(benefits, treatmentType)),
      isPastClaimPeriod: isPastClaimPeriod(accidentDate),
    };
  }
}
