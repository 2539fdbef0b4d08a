import { Injectable } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import type { Actor } from '../audit-log/audit-log.service.js';
import { getToday } from '../common/dates.js';
import { CultureEditingService, type Insertion } from './culture-editing.service.js';
import type { ImportQueryDto, ImportResultDto } from './dto/culture-editing.dto.js';
import { type ImportRow, parseImportFile } from './import-file.js';

@Injectable()
export class CultureImportService {
  constructor(private readonly editingService: CultureEditingService) {}

  /** Stores the valid rows even if others are invalid. */
  importFile(editor: Actor, bytes: Buffer, { state }: ImportQueryDto): Promise<ImportResultDto> {
    const rows = parseImportFile(bytes);
    const defaultPublishDate = state === 'published' ? getToday() : null;
    return this.editingService.runEdit(async (manager) => {
      const items: ImportResultDto['items'] = [];
      for (const [index, row] of rows.entries()) {
        const insertion = await this.importRow(manager, editor, row, defaultPublishDate);
        const outcome =
          insertion.result === 'invalid'
            ? { id: null, problems: insertion.problems }
            : { id: insertion.item.id, problems: [] };
        items.push({ rowNumber: index + 1, title: row.title, result: insertion.result, ...outcome });
      }
      return { items };
    });
  }

  private async importRow(
    manager: EntityManager,
    editor: Actor,
    row: ImportRow,
    defaultPublishDate: string | null,
  ): Promise<Insertion> {
    if ('problems' in row) {
      return { result: 'invalid', problems: row.problems };
    }
    const publishDate = row.fields.publishDate ?? defaultPublishDate;
    return this.editingService.insertItem(manager, editor, { ...row.fields, publishDate });
  }
}
