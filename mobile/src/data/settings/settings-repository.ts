import type { SettingKey, Settings } from '@tankwatt/contract';

import type { Database } from '../../platform/database';
import type { DataContext } from '../data-context';
import { updateDeviceState } from '../device-state/device-state-repository';
import { findRecord } from '../records/record-store';
import { isNotDeleted } from '../records/record-tables';
import { writeRecords } from '../records/write-record';
import { settings } from '../schema/settings';

/** A setting has no row until the user chooses it or completes onboarding. */
export function getStoredSettings(database: Database): Partial<Settings> {
  const rows = database.select().from(settings).where(isNotDeleted(settings)).all();
  return Object.fromEntries(rows.map((row) => [row.id, row.value]));
}

/** Writes only the values that differ, so that an unchanged setting wins no sync conflict. */
export function updateSettings(context: DataContext, changes: Partial<Settings>): void {
  const changedSettings = Object.entries(changes) as [SettingKey, string][];
  const edits = changedSettings.flatMap(([id, value]) => {
    const storedRecord = findRecord(context.database, 'setting', id);
    return storedRecord?.value === value ? [] : [{ ...storedRecord, id, value, deleted: false }];
  });
  writeRecords(context, 'setting', edits);
}

/** Stores the locale defaults, so that a later change of the device's region changes no unit. */
export function completeOnboarding(context: DataContext, defaultSettings: Settings): void {
  updateSettings(context, { ...defaultSettings, ...getStoredSettings(context.database) });
  updateDeviceState(context.database, { isOnboarded: true });
}
