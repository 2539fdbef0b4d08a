import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { Between, type EntityManager, type FindOptionsWhere, IsNull, MoreThan, Not, Repository } from 'typeorm';
import { addToDate, getToday } from '../common/dates.js';
import { CultureItem, getOtherLanguage, type Language } from './culture-item.entity.js';
import { DailyAssignment } from './daily-assignment.entity.js';
import { assignDates } from './rotation.js';

/** Today and the next 30 days, because a phone may be past today's hour. */
export const PLANNED_DAY_COUNT = 31;

/** Decides which piece of literature each day has. */
@Injectable()
export class DailyLiteratureService {
  constructor(@InjectRepository(DailyAssignment) private readonly assignments: Repository<DailyAssignment>) {}

  /** From today. A day without a piece in `language` has that of the other language. */
  async listForReader(language: Language, dayCount: number): Promise<DailyAssignment[]> {
    const assignments = await this.listAssignments(language, dayCount);
    if (assignments.length === dayCount) {
      return assignments;
    }
    const otherAssignments = await this.listAssignments(getOtherLanguage(language), dayCount);
    const substitutes = otherAssignments.filter(({ date }) => !assignments.some((other) => other.date === date));
    return [...substitutes, ...assignments].sort((left, right) => left.date.localeCompare(right.date));
  }

  async listAssignments(language: Language, dayCount: number): Promise<DailyAssignment[]> {
    const today = getToday();
    const readAssignments = (): Promise<DailyAssignment[]> =>
      this.assignments.find({
        where: { language, date: Between(today, addToDate(today, { days: dayCount - 1 })) },
        relations: { item: true },
        order: { date: 'ASC' },
      });
    const assignments = await readAssignments();
    if (
      assignments.length === dayCount ||
      !(await this.assignments.manager.existsBy(CultureItem, createPieceFilter(language)))
    ) {
      return assignments;
    }
    await this.assignments.manager.transaction((manager) => this.assignOpenDates(manager, language));
    return readAssignments();
  }

  /** Orders edits and the rotation. Readers are not blocked. */
  async lockPlan(manager: EntityManager): Promise<void> {
    await manager.query('LOCK TABLE daily_assignments IN EXCLUSIVE MODE');
  }

  /** After an edit, under `lockPlan`. Today keeps its piece unless that has been withdrawn or another is scheduled. */
  async clearPlan(manager: EntityManager): Promise<void> {
    const today = getToday();
    await manager.delete(DailyAssignment, { date: MoreThan(today) });
    for (const { language, item } of await manager.find(DailyAssignment, {
      where: { date: today },
      relations: { item: true },
    })) {
      const isEligible =
        item.kind === 'literature' &&
        item.language === language &&
        item.publishDate !== null &&
        item.publishDate <= today;
      if (!isEligible || (await manager.existsBy(CultureItem, { language, dailyDate: today }))) {
        await manager.delete(DailyAssignment, { language, date: today });
      }
    }
  }

  private async assignOpenDates(manager: EntityManager, language: Language): Promise<void> {
    await this.lockPlan(manager);
    const assignments = await manager.findBy(DailyAssignment, { language });
    const pieces = await manager.find(CultureItem, {
      select: { id: true, publishDate: true, dailyDate: true },
      where: createPieceFilter(language),
      order: { sequenceNumber: 'ASC' },
    });
    const openDates = Array.from({ length: PLANNED_DAY_COUNT }, (_, index) =>
      addToDate(getToday(), { days: index }),
    ).filter((date) => !assignments.some((assignment) => assignment.date === date));
    await manager.insert(
      DailyAssignment,
      assignDates(openDates, pieces, assignments).map((assignment) => ({ ...assignment, language })),
    );
  }
}

function createPieceFilter(language: Language): FindOptionsWhere<CultureItem> {
  return { language, kind: 'literature', publishDate: Not(IsNull()) };
}
