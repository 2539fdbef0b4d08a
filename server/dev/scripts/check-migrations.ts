import { DataSource } from 'typeorm';
import { runEntryPoint, StartupError } from '../../src/common/errors/startup-error.js';
import { createDataSourceOptions } from '../../src/database/data-source-options.js';
import { createTemporaryDatabase, dropDatabase } from '../database.js';

await runEntryPoint(async () => {
  const databaseUrl = await createTemporaryDatabase();
  const dataSource = await new DataSource(createDataSourceOptions(databaseUrl)).initialize();
  const { upQueries } = await dataSource.driver.createSchemaBuilder().log();
  await dataSource.destroy();
  await dropDatabase(databaseUrl);

  if (upQueries.length > 0) {
    const statements = upQueries.map(({ query }) => query).join('\n');
    throw new StartupError(`The entities need a migration. Run: npm run migration:generate\n${statements}`);
  }
});
