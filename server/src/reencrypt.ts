import { DataSource } from 'typeorm';
import { CryptoService } from './common/crypto/crypto.service.js';
import { runEntryPoint } from './common/errors/startup-error.js';
import { parseConfig } from './config/config.js';
import { createDataSourceOptions } from './database/data-source-options.js';
import { reencryptDatabase } from './key-rotation/reencrypt-database.js';

await runEntryPoint(async () => {
  const config = parseConfig(process.env);
  const cryptoService = new CryptoService(config);
  const dataSource = await new DataSource(createDataSourceOptions(config.DATABASE_URL)).initialize();
  const valueCount = await reencryptDatabase(dataSource, cryptoService);
  await dataSource.destroy();
  console.log(`Encrypted ${valueCount} values again with key ${cryptoService.currentKeyId}.`);
});
