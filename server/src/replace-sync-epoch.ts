import { databaseConfigSchema, parseConfig } from './config';
import { openDatabase } from './database/database';
import { createSyncRepository } from './modules/sync/repository';
import { runCommand } from './run-command';

runCommand(async () => {
  const database = openDatabase(parseConfig(databaseConfigSchema, process.env).DATABASE_URL);
  const accountCount = await createSyncRepository(database).replaceAllEpochs();
  await database.$client.end();
  console.log(`Accounts with a new sync epoch: ${accountCount}`);
});
