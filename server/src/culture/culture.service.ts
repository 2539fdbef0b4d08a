import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { type FindOptionsWhere, IsNull, LessThanOrEqual, MoreThanOrEqual, Not, Or, Repository } from 'typeorm';
import { getToday } from '../common/dates.js';
import { DomainError } from '../common/errors/domain-error.js';
import { fetchPage } from '../common/pagination.js';
import { addIndexedTextSearch } from '../database/text-search.js';
import type { FileVariant } from '../files/dto/file.dto.js';
import { type FileContent, FilesService } from '../files/files.service.js';
import { CultureItem, getOtherLanguage } from './culture-item.entity.js';
import { type CulturePageDto, type CultureQueryDto, mapToCultureItemDto } from './dto/culture.dto.js';

export const SEARCHED_COLUMNS = ['item.title', 'item.author', 'item.venue'];

export function createPublishedFilter(): FindOptionsWhere<CultureItem> {
  return { publishDate: LessThanOrEqual(getToday()) };
}

/** What readers see. */
@Injectable()
export class CultureService {
  constructor(
    @InjectRepository(CultureItem) private readonly items: Repository<CultureItem>,
    private readonly filesService: FilesService,
  ) {}

  /** The reader's language, newest first, and after it the other language. */
  async listItems(query: CultureQueryDto): Promise<CulturePageDto> {
    const otherQuery = { ...query, language: getOtherLanguage(query.language) };
    if (query.cursor && (await this.items.existsBy({ id: query.cursor, language: otherQuery.language }))) {
      return this.listInLanguage(otherQuery);
    }
    const page = await this.listInLanguage(query);
    if (page.nextCursor) {
      return page;
    }
    const otherPage = await this.listInLanguage({ ...otherQuery, cursor: undefined });
    return { ...otherPage, items: [...page.items, ...otherPage.items] };
  }

  async getItem(id: string): Promise<CultureItem> {
    const item = await this.items.findOneBy({ id, ...createPublishedFilter() });
    if (!item) {
      throw new DomainError('NOT_FOUND', `Culture item ${id} not found`);
    }
    return item;
  }

  /** `filter` restricts the items whose image may be read. */
  async readImage(
    imageId: string,
    variant: FileVariant,
    filter: FindOptionsWhere<CultureItem> = {},
  ): Promise<FileContent> {
    if (!(await this.items.existsBy({ ...filter, imageId }))) {
      throw new DomainError('NOT_FOUND', `Culture image ${imageId} not found`);
    }
    return this.filesService.readFile(imageId, variant);
  }

  /** Only a search finds an event that has ended. */
  private listInLanguage({ language, kind, search, cursor }: CultureQueryDto): Promise<CulturePageDto> {
    const query = this.items.createQueryBuilder('item').where({
      ...createPublishedFilter(),
      language,
      ...(kind && { kind: kind === 'except_literature' ? Not('literature') : kind }),
      ...(!search && { endDate: Or(IsNull(), MoreThanOrEqual(getToday())) }),
    });
    addIndexedTextSearch(query, SEARCHED_COLUMNS, search);
    return fetchPage(query, {
      sortProperties: ['publishDate', 'sequenceNumber'],
      direction: 'DESC',
      cursor,
      mapRow: mapToCultureItemDto,
    });
  }
}
