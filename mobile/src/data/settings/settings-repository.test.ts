import { TEST_SETTINGS } from '../../../test/builders';
import { createTestDataContext } from '../../../test/test-database';
import { findRecord } from '../records/record-store';
import { completeOnboarding, getStoredSettings, updateSettings } from './settings-repository';

it('keeps the timestamp of a setting whose value did not change', async () => {
  const context = await createTestDataContext();
  updateSettings(context, { currency: 'EUR' });
  context.clock.setTime('2027-04-01T00:00:00Z');

  updateSettings(context, { currency: 'EUR' });

  expect(findRecord(context.database, 'setting', 'currency')?.updatedAt).toBe(
    '2027-03-22T09:41:00.000Z',
  );
});

it('stores the defaults for only the settings that onboarding left unchosen', async () => {
  const context = await createTestDataContext();
  updateSettings(context, { currency: 'THB' });

  completeOnboarding(context, TEST_SETTINGS);

  expect(getStoredSettings(context.database)).toEqual({ ...TEST_SETTINGS, currency: 'THB' });
});
