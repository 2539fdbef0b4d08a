import { createHash } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { type EntityManager, type FindOptionsWhere, IsNull, MoreThan, Repository } from 'typeorm';
import { type Actor, AuditLogService } from '../audit-log/audit-log.service.js';
import { getToday } from '../common/dates.js';
import { DomainError } from '../common/errors/domain-error.js';
import type { FieldProblem } from '../common/errors/problem.dto.js';
import { fetchPage } from '../common/pagination.js';
import { addIndexedTextSearch } from '../database/text-search.js';
import { FilesService } from '../files/files.service.js';
import type { DecodedFile } from '../files/stored-file.entity.js';
import { assertVersion } from '../staff/review-queue.js';
import { CultureItem } from './culture-item.entity.js';
import { createPublishedFilter, SEARCHED_COLUMNS } from './culture.service.js';
import { DailyLiteratureService } from './daily-literature.service.js';
import {
  type EditedItemPageDto,
  type EditedItemQueryDto,
  type ItemFields,
  mapToEditedItemDto,
  type PublicationState,
  type UpdateCultureItemDto,
} from './dto/culture-editing.dto.js';
import { listFieldProblems } from './item-rules.js';

export type Insertion =
  { result: 'created' | 'duplicate'; item: CultureItem } | { result: 'invalid'; problems: FieldProblem[] };

/** What editors do. */
@Injectable()
export class CultureEditingService {
  constructor(
    @InjectRepository(CultureItem) private readonly items: Repository<CultureItem>,
    private readonly filesService: FilesService,
    private readonly auditLogService: AuditLogService,
    private readonly dailyService: DailyLiteratureService,
  ) {}

  listItems({ state, kind, language, search, cursor }: EditedItemQueryDto): Promise<EditedItemPageDto> {
    const query = this.items
      .createQueryBuilder('item')
      .where({ ...(state && createStateFilter(state)), ...(kind && { kind }), ...(language && { language }) });
    addIndexedTextSearch(query, SEARCHED_COLUMNS, search);
    return fetchPage(query, {
      sortProperties: ['sequenceNumber'],
      direction: 'DESC',
      cursor,
      mapRow: mapToEditedItemDto,
    });
  }

  async getItem(id: string, manager: EntityManager = this.items.manager): Promise<CultureItem> {
    const item = await manager.findOneBy(CultureItem, { id });
    if (!item) {
      throw new DomainError('NOT_FOUND', `Culture item ${id} not found`);
    }
    return item;
  }

  /** Runs `edit` in a transaction, after the other edits, and releases the planned days that it outdates. */
  runEdit<Result>(edit: (manager: EntityManager) => Promise<Result>): Promise<Result> {
    return this.items.manager.transaction(async (manager) => {
      await this.dailyService.lockPlan(manager);
      const result = await edit(manager);
      await this.dailyService.releaseOutdatedDates(manager);
      return result;
    });
  }

  async createItem(editor: Actor, fields: ItemFields): Promise<CultureItem> {
    const insertion = await this.runEdit((manager) => this.insertItem(manager, editor, fields));
    if (insertion.result === 'invalid') {
      throw createFieldsError(insertion.problems);
    }
    if (insertion.result === 'duplicate') {
      throw new DomainError('CULTURE_ITEM_EXISTS', `Culture item ${insertion.item.id} has or had the same content`);
    }
    return insertion.item;
  }

  /** Call it within `runEdit`. */
  async insertItem(manager: EntityManager, editor: Actor, fields: ItemFields): Promise<Insertion> {
    const contentHash = hashContent(fields);
    const { kind, language, title, body, author, venue, startDate } = fields;
    const sameContent = {
      kind,
      language,
      title,
      body,
      author: author ?? IsNull(),
      venue: venue ?? IsNull(),
      startDate: startDate ?? IsNull(),
    };
    const existingItem = await manager.findOneBy(CultureItem, [{ contentHash }, sameContent]);
    if (existingItem) {
      return { result: 'duplicate', item: existingItem };
    }
    const problems = await this.listProblems(manager, fields);
    if (problems.length > 0) {
      return { result: 'invalid', problems };
    }
    const item = await manager.save(
      manager.create(CultureItem, { ...fields, contentHash, imageId: null, updatedAt: new Date() }),
    );
    await this.recordPublication(manager, editor, item, null);
    return { result: 'created', item };
  }

  updateItem(editor: Actor, id: string, { version, ...fields }: UpdateCultureItemDto): Promise<CultureItem> {
    return this.runEdit(async (manager) => {
      const { version: currentVersion, publishDate } = await this.getItem(id, manager);
      assertVersion(currentVersion, version);
      const problems = await this.listProblems(manager, fields, id);
      if (problems.length > 0) {
        throw createFieldsError(problems);
      }
      await manager.update(CultureItem, { id }, { ...fields, version: version + 1, updatedAt: new Date() });
      const item = await this.getItem(id, manager);
      await this.recordPublication(manager, editor, item, publishDate);
      return item;
    });
  }

  deleteItem(id: string): Promise<void> {
    return this.runEdit(async (manager) => {
      const { publishDate, imageId } = await this.getItem(id, manager);
      if (publishDate !== null) {
        throw new DomainError(
          'STATE_CONFLICT',
          `Culture item ${id} has publishDate ${publishDate}; unpublish it first`,
        );
      }
      await manager.delete(CultureItem, { id });
      await this.filesService.deleteFiles(manager, imageId ? [imageId] : []);
    });
  }

  /** Null removes the image. The version stays, so a form that is open can still be saved. */
  replaceImage(id: string, image: DecodedFile | null): Promise<CultureItem> {
    return this.runEdit(async (manager) => {
      const { imageId } = await this.getItem(id, manager);
      await this.filesService.deleteFiles(manager, imageId ? [imageId] : []);
      const file = image && (await this.filesService.saveFile(manager, image));
      await manager.update(CultureItem, { id }, { imageId: file?.id ?? null, updatedAt: new Date() });
      return this.getItem(id, manager);
    });
  }

  private async listProblems(manager: EntityManager, fields: ItemFields, id?: string): Promise<FieldProblem[]> {
    const { language, dailyDate } = fields;
    const scheduledItem = dailyDate && (await manager.findOneBy(CultureItem, { language, dailyDate }));
    const problems = listFieldProblems(fields);
    return scheduledItem && scheduledItem.id !== id
      ? [...problems, { field: 'dailyDate', cause: 'date_taken' }]
      : problems;
  }

  private async recordPublication(
    manager: EntityManager,
    editor: Actor,
    { id, title, publishDate }: CultureItem,
    previousDate: string | null,
  ): Promise<void> {
    if (publishDate !== previousDate) {
      const action = publishDate === null ? 'culture_unpublished' : 'culture_published';
      await this.auditLogService.recordAction(manager, editor, { action, targetId: id, targetLabel: title });
    }
  }
}

function createStateFilter(state: PublicationState): FindOptionsWhere<CultureItem> {
  if (state === 'published') {
    return createPublishedFilter();
  }
  return { publishDate: state === 'scheduled' ? MoreThan(getToday()) : IsNull() };
}

function hashContent({ kind, language, title, author, venue, startDate, body }: ItemFields): string {
  return createHash('sha256')
    .update(JSON.stringify([kind, language, title, author, venue, startDate, body]))
    .digest('base64url');
}

function createFieldsError(fieldProblems: FieldProblem[]): DomainError {
  const message = fieldProblems.map(({ field, cause }) => `${field}: ${cause}`).join('; ');
  return new DomainError('CULTURE_FIELDS_INVALID', message, { fieldProblems });
}
