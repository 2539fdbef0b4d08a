import { Body, Controller, Delete, Get, HttpCode, Param, Post, Query } from '@nestjs/common';
import { ZodResponse } from 'nestjs-zod';
import { CurrentUserId } from '../common/http/principal.decorator.js';
import { IdParamsDto } from '../common/id-params.dto.js';
import { PageQueryDto } from '../common/pagination.js';
import { BookmarksService } from './bookmarks.service.js';
import { BookmarkIdListDto, CreateBookmarkDto, CulturePageDto } from './dto/culture.dto.js';

@Controller('bookmarks')
export class BookmarksController {
  constructor(private readonly bookmarksService: BookmarksService) {}

  @Get()
  @ZodResponse({ status: 200, type: CulturePageDto })
  listItems(@CurrentUserId() userId: string, @Query() { cursor }: PageQueryDto): Promise<CulturePageDto> {
    return this.bookmarksService.listItems(userId, cursor);
  }

  @Get('ids')
  @ZodResponse({ status: 200, type: BookmarkIdListDto })
  async listItemIds(@CurrentUserId() userId: string): Promise<BookmarkIdListDto> {
    return { items: await this.bookmarksService.listItemIds(userId) };
  }

  @Post()
  @HttpCode(204)
  addBookmark(@CurrentUserId() userId: string, @Body() { cultureItemId }: CreateBookmarkDto): Promise<void> {
    return this.bookmarksService.addBookmark(userId, cultureItemId);
  }

  /** `id` is that of the culture item. */
  @Delete(':id')
  @HttpCode(204)
  removeBookmark(@CurrentUserId() userId: string, @Param() { id }: IdParamsDto): Promise<void> {
    return this.bookmarksService.removeBookmark(userId, id);
  }
}
