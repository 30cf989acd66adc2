import type { Page } from '@playwright/test';

import { buildEntry, buildServiceRecord, buildVehicle } from '../../mobile/test/builders';
import { MARCH_ENTRIES } from '../../mobile/test/fixtures/reports';
import type { AppScenario } from '../support/preview-page';
import { expect, test } from '../support/screenshot-test';

const STATES: Record<string, AppScenario> = {
  loading: { faults: { stallReads: 'vehicles' } },
  'load-error': { faults: { failReads: 'vehicles' } },
  'summary-error': { faults: { failReads: 'entries' } },
  'no-vehicle': { vehicles: [] },
  'no-entries': {},
  'over-five-years': { route: '/export?startDate=2020-01-01&endDate=2027-03-31' },
  'end-before-start': { route: '/export?startDate=2027-03-20&endDate=2027-03-01' },
  'long-values': {
    vehicles: [buildVehicle({ name: 'Volkswagen Multivan eHybrid Long Edition' })],
    entries: [buildEntry({ totalCost: 12_345_678.9 }), ...MARCH_ENTRIES],
  },
};

/** Holds chunked work at its next yield once a progress bar is visible. */
async function suspendTimersDuringProgress(page: Page): Promise<void> {
  await page.evaluate(() => {
    new MutationObserver(() => {
      if (document.querySelector('[role="progressbar"]'))
        Reflect.set(window, 'setTimeout', () => 0);
    }).observe(document.body, { subtree: true, childList: true });
  });
}

for (const [name, scenario] of Object.entries(STATES)) {
  test(name, async ({ openApp, capture }) => {
    await openApp({ route: '/export', ...scenario });
    await capture(`export/${name}`);
  });
}

test('filled, with its sheets', async ({ openApp, page, capture }) => {
  await openApp({ route: '/export', hasDemoData: true });
  await expect(page.getByText('In this report')).toBeVisible();
  await capture('export/filled');

  await page.getByRole('button', { name: /^From/ }).click();
  await capture('export/date-sheet');
  await page.getByRole('button', { name: 'Done' }).click();

  await page.getByRole('button', { name: /^Vehicle,/ }).click();
  await capture('export/vehicle-sheet');
});

test('with service, failed and generating', async ({ openApp, page, capture, setFaults }) => {
  await openApp({
    route: '/export',
    entries: MARCH_ENTRIES,
    serviceRecords: [buildServiceRecord()],
  });
  await page.getByRole('switch', { name: 'Include service records' }).click();
  await expect(page.getByText('1 record')).toBeVisible();
  await capture('export/with-service', { isFullLength: true });

  await setFaults({ failReads: 'entries' });
  await page.getByRole('button', { name: 'Share PDF' }).click();
  await expect(page.getByText("Couldn't create report")).toBeVisible();
  await capture('export/failed');

  await setFaults({});
  await suspendTimersDuringProgress(page);
  await page.getByRole('radio', { name: 'Excel' }).click();
  await page.getByRole('button', { name: 'Share Excel' }).click();
  await capture('export/generating');
  await expect(page.getByText('Creating report…')).toBeVisible();
});
