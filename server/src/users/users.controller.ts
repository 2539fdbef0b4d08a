import { Controller, Get } from '@nestjs/common';
import { ZodResponse } from 'nestjs-zod';
import { CurrentUserId } from '../common/http/principal.decorator.js';
import { mapToProfileDto, ProfileDto } from './dto/profile.dto.js';
import { UsersService } from './users.service.js';

@Controller('me')
export class UsersController {
  constructor(private readonly usersService: UsersService) {}

  @Get()
  @ZodResponse({ status: 200, type: ProfileDto })
  async getProfile(@CurrentUserId() userId: string): Promise<ProfileDto> {
    return mapToProfileDto(await this.usersService.getUser(userId));
  }
}
