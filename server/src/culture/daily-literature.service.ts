import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { Between, type EntityManager, In, IsNull, MoreThanOrEqual, Not, Repository } from 'typeorm';
import { addToDate, getToday } from '../common/dates.js';
import { CultureItem, getOtherLanguage, type Language, LANGUAGES } from './culture-item.entity.js';
import { DailyAssignment } from './daily-assignment.entity.js';
import { assignDates, type Assignment, listOutdatedDates } from './rotation.js';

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
    if (assignments.length === dayCount) {
      return assignments;
    }
    const { manager } = this.assignments;
    if ((await planOpenDates(manager, language)).length === 0) {
      // A concurrent request may have filled the open dates since the first read.
      return readAssignments();
    }
    await manager.transaction(async (lockingManager) => {
      await this.lockPlan(lockingManager);
      const plannedAssignments = await planOpenDates(lockingManager, language);
      await lockingManager.insert(
        DailyAssignment,
        plannedAssignments.map((assignment) => ({ ...assignment, language })),
      );
    });
    return readAssignments();
  }

  /** Orders edits and the filling of open dates. A read of planned dates is not blocked. */
  async lockPlan(manager: EntityManager): Promise<void> {
    await manager.query('LOCK TABLE daily_assignments IN EXCLUSIVE MODE');
  }

  /** Call it after an edit, under `lockPlan`. */
  async releaseOutdatedDates(manager: EntityManager): Promise<void> {
    for (const language of LANGUAGES) {
      const assignments = await manager.find(DailyAssignment, {
        where: { language, date: MoreThanOrEqual(getToday()) },
        order: { date: 'ASC' },
      });
      const outdatedDates = listOutdatedDates(assignments, await listPieces(manager, language));
      await manager.delete(DailyAssignment, { language, date: In(outdatedDates) });
    }
  }
}

async function planOpenDates(manager: EntityManager, language: Language): Promise<Assignment[]> {
  const pieces = await listPieces(manager, language);
  if (pieces.length === 0) {
    return [];
  }
  const assignments = await manager.findBy(DailyAssignment, { language });
  const today = getToday();
  const dates = Array.from({ length: PLANNED_DAY_COUNT }, (_, index) => addToDate(today, { days: index }));
  const openDates = dates.filter((date) => !assignments.some((assignment) => assignment.date === date));
  return assignDates(openDates, pieces, assignments);
}

function listPieces(manager: EntityManager, language: Language): Promise<CultureItem[]> {
  return manager.find(CultureItem, {
    select: { id: true, publishDate: true, dailyDate: true },
    where: { language, kind: 'literature', publishDate: Not(IsNull()) },
    order: { sequenceNumber: 'ASC' },
  });
}
