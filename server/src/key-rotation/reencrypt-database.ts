import { type DataSource, type EntityManager, type EntityMetadata, Not } from 'typeorm';
import type { CryptoService } from '../common/crypto/crypto.service.js';
import { StoredFile } from '../files/stored-file.entity.js';

const BATCH_SIZE = 500;

interface EncryptedColumn {
  table: string;
  idColumn: string;
  column: string;
}

/** Encrypts again every value that is not under the first key, while the servers run. Returns how many it found. */
export async function reencryptDatabase(dataSource: DataSource, cryptoService: CryptoService): Promise<number> {
  let valueCount = await reencryptFiles(dataSource.manager, cryptoService);
  for (const column of dataSource.entityMetadatas.flatMap(listEncryptedColumns)) {
    valueCount += await reencryptColumn(dataSource.manager, cryptoService, column);
  }
  return valueCount;
}

/** By convention, the name of a column that holds the result of `encryptText` starts with `encrypted`. */
function listEncryptedColumns({ tableName, columns, primaryColumns }: EntityMetadata): EncryptedColumn[] {
  return columns
    .filter(({ propertyName, type }) => propertyName.startsWith('encrypted') && type === 'text')
    .map(({ databaseName }) => {
      const [idColumn, ...otherColumns] = primaryColumns;
      if (!idColumn || otherColumns.length > 0) {
        throw new Error(`Table ${tableName} needs a primary key of one column`);
      }
      return { table: tableName, idColumn: idColumn.databaseName, column: databaseName };
    });
}

async function reencryptColumn(
  manager: EntityManager,
  cryptoService: CryptoService,
  { table, idColumn, column }: EncryptedColumn,
): Promise<number> {
  const outdatedRows = await manager.query<{ id: string }[]>(
    `SELECT ${idColumn} AS id FROM ${table} WHERE split_part(${column}, ':', 1) <> $1`,
    [cryptoService.currentKeyId],
  );
  for (let offset = 0; offset < outdatedRows.length; offset += BATCH_SIZE) {
    const rows = await manager.query<{ id: string; value: string }[]>(
      `SELECT ${idColumn} AS id, ${column} AS value FROM ${table} WHERE ${idColumn} = ANY ($1) AND ${column} IS NOT NULL`,
      [outdatedRows.slice(offset, offset + BATCH_SIZE).map(({ id }) => id)],
    );
    for (const { id, value } of rows) {
      // Comparing the old value keeps a change that a server has made since it was read.
      await manager.query(`UPDATE ${table} SET ${column} = $1 WHERE ${idColumn} = $2 AND ${column} = $3`, [
        cryptoService.encryptText(cryptoService.decryptText(value)),
        id,
        value,
      ]);
    }
  }
  return outdatedRows.length;
}

/** Loads one file at a time. A stored file's content never changes. */
async function reencryptFiles(manager: EntityManager, cryptoService: CryptoService): Promise<number> {
  const outdatedFiles = await manager.find(StoredFile, {
    select: { id: true },
    where: { keyId: Not(cryptoService.currentKeyId) },
  });
  for (const { id } of outdatedFiles) {
    const file = await manager.findOne(StoredFile, {
      select: { id: true, keyId: true, encryptedContent: true, encryptedThumbnail: true },
      where: { id },
    });
    if (!file) {
      continue;
    }
    const reencrypt = (payload: Buffer): Buffer =>
      cryptoService.encryptBytes(cryptoService.decryptBytes({ keyId: file.keyId, payload })).payload;
    await manager.update(StoredFile, id, {
      keyId: cryptoService.currentKeyId,
      encryptedContent: reencrypt(file.encryptedContent),
      encryptedThumbnail: file.encryptedThumbnail && reencrypt(file.encryptedThumbnail),
    });
  }
  return outdatedFiles.length;
}
