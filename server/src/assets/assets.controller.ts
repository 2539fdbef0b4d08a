import { Body, Controller, Delete, HttpCode, Param, Post, Put } from '@nestjs/common';
import { ZodResponse } from 'nestjs-zod';
import { CurrentUserId } from '../common/http/principal.decorator.js';
import { IdParamsDto } from '../common/id-params.dto.js';
import { AssetsService } from './assets.service.js';
import { AssetDto, CreateAssetDto, UpdateAssetDto } from './dto/asset.dto.js';

/** Manual assets. `NetWorthController` lists them together with linked assets and contracts. */
@Controller('assets')
export class AssetsController {
  constructor(private readonly assetsService: AssetsService) {}

  @Post()
  @ZodResponse({ status: 201, type: AssetDto })
  createAsset(@CurrentUserId() userId: string, @Body() body: CreateAssetDto): Promise<AssetDto> {
    return this.assetsService.createAsset(userId, body);
  }

  @Put(':id')
  @ZodResponse({ status: 200, type: AssetDto })
  updateAsset(
    @CurrentUserId() userId: string,
    @Param() { id }: IdParamsDto,
    @Body() body: UpdateAssetDto,
  ): Promise<AssetDto> {
    return this.assetsService.updateAsset(userId, id, body);
  }

  @Delete(':id')
  @HttpCode(204)
  deleteAsset(@CurrentUserId() userId: string, @Param() { id }: IdParamsDto): Promise<void> {
    return this.assetsService.deleteAsset(userId, id);
  }
}
