import { databaseConfigSchema, parseConfig } from './config';
import { migrateDatabase } from './database/migrate-database';
import { runCommand } from './run-command';

runCommand(async () => {
  await migrateDatabase(parseConfig(databaseConfigSchema, process.env).DATABASE_URL);
  console.log('The database schema is up to date.');
});
