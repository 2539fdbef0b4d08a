import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { type EntityManager, Repository } from 'typeorm';
import type { AssetDto } from '../assets/dto/asset.dto.js';
import { calculateAge, getToday } from '../common/dates.js';
import { sumKrw } from '../common/money.js';
import { createMemberRowLoader } from '../database/row-loader.js';
import { sumCategory } from '../net-worth/net-worth.js';
import { NetWorthService } from '../net-worth/net-worth.service.js';
import { UsersService } from '../users/users.service.js';
import type { RetirementGoalDto, RetirementOverviewDto, RetirementPlanDto } from './dto/retirement.dto.js';
import { calculatePlan, getMinTargetAge, MAX_TARGET_AGE, type Savings } from './readiness.js';
import { RetirementPlan } from './retirement-plan.entity.js';

const SUGGESTED_GOAL: RetirementGoalDto = { targetAge: 60, targetMonthlyKrw: '2500000', publicPensionMonthlyKrw: '0' };

@Injectable()
export class RetirementService {
  private readonly loadPlan = createMemberRowLoader(this.plans);

  constructor(
    @InjectRepository(RetirementPlan) private readonly plans: Repository<RetirementPlan>,
    private readonly usersService: UsersService,
    private readonly netWorthService: NetWorthService,
  ) {}

  async getOverview(userId: string): Promise<RetirementOverviewDto> {
    const [{ birthDate }, { items, areContractsIncluded }, [savedGoal]] = await Promise.all([
      this.usersService.getUser(userId),
      this.netWorthService.listItems(userId),
      this.loadPlan(userId),
    ]);
    const currentAge = calculateAge(birthDate, getToday());
    const minTargetAge = getMinTargetAge(currentAge);
    const goal = savedGoal ?? SUGGESTED_GOAL;
    // The member may have reached the target age since saving it.
    const targetAge = Math.max(goal.targetAge, minTargetAge);
    const savings = sumSavings(items);
    return {
      currentAge,
      minTargetAge,
      maxTargetAge: MAX_TARGET_AGE,
      plan: targetAge > MAX_TARGET_AGE ? null : calculatePlan({ ...goal, targetAge }, savings, birthDate),
      isSaved: savedGoal?.targetAge === targetAge,
      countedKrw: sumKrw([savings.pensionKrw, savings.investmentKrw]).toFixed(),
      countedItems: items.filter(({ category }) => category === 'pension' || category === 'investment'),
      areContractsIncluded,
    };
  }

  async previewPlan(userId: string, goal: RetirementGoalDto): Promise<RetirementPlanDto> {
    const [{ birthDate }, { items }] = await Promise.all([
      this.usersService.getUser(userId),
      this.netWorthService.listItems(userId),
    ]);
    return calculatePlan(goal, sumSavings(items), birthDate);
  }

  async savePlan(userId: string, goal: RetirementGoalDto): Promise<RetirementPlanDto> {
    const plan = await this.previewPlan(userId, goal);
    await this.plans.manager.transaction(async (manager) => {
      await this.usersService.lockMember(manager, userId);
      await manager.upsert(RetirementPlan, { ...goal, userId }, ['userId']);
    });
    return plan;
  }

  async deletePlan(manager: EntityManager, userId: string): Promise<void> {
    await manager.delete(RetirementPlan, { userId });
  }
}

function sumSavings(items: AssetDto[]): Savings {
  return {
    pensionKrw: sumCategory(items, 'pension').toFixed(),
    investmentKrw: sumCategory(items, 'investment').toFixed(),
  };
}
