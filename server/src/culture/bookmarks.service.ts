import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { type EntityManager, Repository } from 'typeorm';
import { fetchPage } from '../common/pagination.js';
import { UsersService } from '../users/users.service.js';
import { Bookmark } from './bookmark.entity.js';
import { createPublishedFilter, CultureService } from './culture.service.js';
import { type CulturePageDto, mapToCultureItemDto } from './dto/culture.dto.js';

@Injectable()
export class BookmarksService {
  constructor(
    @InjectRepository(Bookmark) private readonly bookmarks: Repository<Bookmark>,
    private readonly usersService: UsersService,
    private readonly cultureService: CultureService,
  ) {}

  /** The bookmark of an unpublished item is hidden, and returns when the item does. */
  listItems(userId: string, cursor: string | undefined): Promise<CulturePageDto> {
    const query = this.bookmarks
      .createQueryBuilder('bookmark')
      .innerJoinAndSelect('bookmark.cultureItem', 'item')
      .where({ userId, cultureItem: createPublishedFilter() });
    return fetchPage(query, {
      sortProperties: ['at', 'id'],
      direction: 'DESC',
      cursor,
      mapRow: ({ cultureItem }) => mapToCultureItemDto(cultureItem),
    });
  }

  async listItemIds(userId: string): Promise<string[]> {
    const bookmarks = await this.bookmarks.findBy({ userId });
    return bookmarks.map(({ cultureItemId }) => cultureItemId);
  }

  async addBookmark(userId: string, cultureItemId: string): Promise<void> {
    await this.cultureService.getItem(cultureItemId);
    await this.bookmarks.manager.transaction(async (manager) => {
      await this.usersService.lockMember(manager, userId);
      await manager
        .createQueryBuilder()
        .insert()
        .into(Bookmark)
        .values({ userId, cultureItemId, at: new Date() })
        .orIgnore()
        .execute();
    });
  }

  async removeBookmark(userId: string, cultureItemId: string): Promise<void> {
    await this.bookmarks.delete({ userId, cultureItemId });
  }

  async deleteBookmarks(manager: EntityManager, userId: string): Promise<void> {
    await manager.delete(Bookmark, { userId });
  }
}
