import type { SettingKey, Settings } from '@tankwatt/contract';

import { storeRecords } from '../src/data/records/record-store';
import type { Database } from '../src/platform/database';

export const SEED_SYNC_FIELDS = { updatedAt: '2025-01-01T00:00:00.000Z', deleted: false };

export function seedSettings(database: Database, settings: Partial<Settings>): void {
  const records = Object.entries(settings).map(([key, value]) => ({
    id: key as SettingKey,
    value,
    ...SEED_SYNC_FIELDS,
  }));
  storeRecords(database, 'setting', records, { dirty: true });
}
