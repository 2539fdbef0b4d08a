import { DataSource } from 'typeorm';
import { createDataSourceOptions } from '../../src/database/data-source-options.js';
import { getDevDatabaseUrl } from '../database.js';

export default new DataSource(createDataSourceOptions(getDevDatabaseUrl()));
