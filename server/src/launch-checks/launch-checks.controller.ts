import { Body, Controller, Post } from '@nestjs/common';
import { ZodResponse } from 'nestjs-zod';
import { Public } from '../rate-limits/public.decorator.js';
import { LaunchSignalsDto, LaunchVerdictDto } from './dto/launch-check.dto.js';
import { LaunchChecksService } from './launch-checks.service.js';

@Public()
@Controller('launch-checks')
export class LaunchChecksController {
  constructor(private readonly launchChecksService: LaunchChecksService) {}

  @Post()
  @ZodResponse({ status: 200, type: LaunchVerdictDto })
  checkLaunch(@Body() body: LaunchSignalsDto): LaunchVerdictDto {
    return this.launchChecksService.checkLaunch(body);
  }
}
