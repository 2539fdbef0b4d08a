import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { FilesModule } from '../files/files.module.js';
import { UsersModule } from '../users/users.module.js';
import { Bookmark } from './bookmark.entity.js';
import { BookmarksController } from './bookmarks.controller.js';
import { BookmarksService } from './bookmarks.service.js';
import { CultureItem } from './culture-item.entity.js';
import { CultureController } from './culture.controller.js';
import { CultureService } from './culture.service.js';
import { DailyAssignment } from './daily-assignment.entity.js';
import { DailyLiteratureService } from './daily-literature.service.js';
import { NotificationPref } from './notification-pref.entity.js';
import { NotificationPrefsController } from './notification-prefs.controller.js';
import { NotificationPrefsService } from './notification-prefs.service.js';

@Module({
  imports: [
    TypeOrmModule.forFeature([Bookmark, CultureItem, DailyAssignment, NotificationPref]),
    FilesModule,
    UsersModule,
  ],
  controllers: [BookmarksController, CultureController, NotificationPrefsController],
  providers: [BookmarksService, CultureService, DailyLiteratureService, NotificationPrefsService],
  exports: [BookmarksService, CultureService, DailyLiteratureService, NotificationPrefsService],
})
export class CultureModule {}
