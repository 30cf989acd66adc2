import { RECORD_TYPES, type RecordByType, type RecordType } from '@tankwatt/contract';

import type { Database } from '../../platform/database';
import { runInTransaction, type DataContext } from '../data-context';
import { updateDeviceState } from '../device-state/device-state-repository';
import { hasEntries } from '../entries/entry-existence-repository';
import {
  findRecord,
  getRecordVersions,
  storeRecords,
  type RecordVersion,
} from '../records/record-store';
import { writeRecords } from '../records/write-record';
import type { Backup } from './backup-format';

/** The actions whose result the user can see. */
export const VISIBLE_RESTORE_ACTIONS = ['add', 'update', 'undelete', 'delete'] as const;

export type VisibleRestoreAction = (typeof VISIBLE_RESTORE_ACTIONS)[number];
type RestoreAction = VisibleRestoreAction | 'storeTombstone' | 'skip';
type RecordsByAction = Record<RestoreAction, RecordByType[RecordType][]>;

export interface RestorePreview {
  actionCounts: Record<VisibleRestoreAction, number>;
  /** True when at least one of the backup's settings replaces the device's. */
  changesSettings: boolean;
  /** Set when the device keeps a currency that differs from the backup's. */
  currencyMismatch: { backupCurrency: string; deviceCurrency: string } | null;
}

const MERGED_RECORD_TYPES: RecordType[] = RECORD_TYPES.filter((type) => type !== 'setting');

/** The sync rule (newer wins, the stored copy wins a tie), except that a deletion is undone. */
function selectAction(backedUp: RecordVersion, stored: RecordVersion | undefined): RestoreAction {
  if (stored === undefined) return backedUp.deleted ? 'storeTombstone' : 'add';
  if (stored.deleted && !backedUp.deleted) return 'undelete';
  if (backedUp.updatedAt <= stored.updatedAt) return 'skip';
  if (stored.deleted) return 'storeTombstone';
  return backedUp.deleted ? 'delete' : 'update';
}

function groupRecordsByAction(
  database: Database,
  backup: Backup,
  type: RecordType,
): RecordsByAction {
  const records = backup.records[type];
  const storedVersions = getRecordVersions(
    database,
    type,
    records.map((record) => record.id),
  );
  const groups: RecordsByAction = {
    add: [],
    update: [],
    undelete: [],
    delete: [],
    storeTombstone: [],
    skip: [],
  };
  for (const record of records) {
    groups[selectAction(record, storedVersions.get(record.id))].push(record);
  }
  return groups;
}

/** A device with entries keeps its settings, because its amounts are in its own currency. */
function listSettingsToApply(database: Database, backup: Backup): RecordByType['setting'][] {
  if (hasEntries(database)) return [];
  return backup.records.setting.filter(
    (setting) => findRecord(database, 'setting', setting.id)?.value !== setting.value,
  );
}

function findCurrencyMismatch(
  database: Database,
  backup: Backup,
): RestorePreview['currencyMismatch'] {
  const backupCurrency = backup.records.setting.find(({ id }) => id === 'currency')?.value;
  const deviceCurrency = findRecord(database, 'setting', 'currency')?.value;
  if (!backupCurrency || !deviceCurrency || backupCurrency === deviceCurrency) return null;
  return hasEntries(database) ? { backupCurrency, deviceCurrency } : null;
}

export function previewRestore(database: Database, backup: Backup): RestorePreview {
  const actionCounts = { add: 0, update: 0, undelete: 0, delete: 0 };
  for (const type of MERGED_RECORD_TYPES) {
    const groups = groupRecordsByAction(database, backup, type);
    for (const action of VISIBLE_RESTORE_ACTIONS) actionCounts[action] += groups[action].length;
  }
  return {
    actionCounts,
    changesSettings: listSettingsToApply(database, backup).length > 0,
    currencyMismatch: findCurrencyMismatch(database, backup),
  };
}

/**
 * Merges `backup` in one transaction. Settings and undeleted records get a new `updatedAt`,
 * because the next sync would otherwise replace them with the server's newer copies.
 */
export function restoreBackup(dataContext: DataContext, backup: Backup): void {
  runInTransaction(dataContext, (context) => {
    // The Dashboard would otherwise stay on an empty vehicle that was added during onboarding.
    if (!hasEntries(context.database)) {
      updateDeviceState(context.database, { selectedVehicleId: null });
    }
    writeRecords(context, 'setting', listSettingsToApply(context.database, backup));
    for (const type of MERGED_RECORD_TYPES) {
      const groups = groupRecordsByAction(context.database, backup, type);
      const newerRecords = [groups.add, groups.update, groups.delete, groups.storeTombstone].flat();
      storeRecords(context.database, type, newerRecords, { dirty: true });
      writeRecords(context, type, groups.undelete);
    }
  });
}
