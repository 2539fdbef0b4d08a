import { Module } from '@nestjs/common';
import { FilesModule } from '../files/files.module.js';
import { UsersModule } from '../users/users.module.js';
import { ProfilePhotosController } from './profile-photos.controller.js';
import { ProfilePhotosService } from './profile-photos.service.js';

@Module({
  imports: [FilesModule, UsersModule],
  controllers: [ProfilePhotosController],
  providers: [ProfilePhotosService],
  exports: [ProfilePhotosService],
})
export class ProfilePhotosModule {}
