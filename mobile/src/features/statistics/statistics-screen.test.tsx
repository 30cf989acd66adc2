import { screen } from '@testing-library/react-native';

import {
  buildEntry,
  buildServiceRecord,
  buildVehicle,
  SECOND_VEHICLE_ID,
} from '../../../test/builders';
import { buildMonthlyEntries } from '../../../test/fixtures/monthly-entries';
import { renderApp } from '../../../test/render-app';
import { getFirstLineChartProps, layOutCharts } from '../../../test/screens/charts';

const TWO_VEHICLES = {
  vehicles: [buildVehicle(), buildVehicle({ id: SECOND_VEHICLE_ID, name: 'Van' })],
  entries: [
    ...buildMonthlyEntries([28, 32]),
    ...buildMonthlyEntries([39, 41], { vehicleId: SECOND_VEHICLE_ID }),
  ],
};

const renderStatistics = (options) => renderApp({ route: '/statistics', ...options });
const findSpendingHeadline = () => screen.findByRole('heading', { name: /^Spending/ });

describe('the charts of Statistics', () => {
  it('names the vehicle that is cheaper to drive', async () => {
    await renderStatistics(TWO_VEHICLES);

    expect(await screen.findByText('Corolla costs 25% less to drive')).toBeOnTheScreen();
  });

  it('shows the values of a pressed month', async () => {
    const { user } = await renderStatistics(TWO_VEHICLES);

    await user.press(
      await screen.findByRole('button', { name: 'February, Corolla €28.00, Van €39.00' }),
    );

    expect(screen.getByText('€39.00')).toBeOnTheScreen();
  });

  it('leaves a gap in the cost line for a month without distance', async () => {
    await renderStatistics({ entries: buildMonthlyEntries([50, null, 60]) });
    await layOutCharts();

    const point = { value: expect.any(Number) };
    expect(getFirstLineChartProps().dataSet[0].data).toEqual([{}, {}, {}, point, {}, point]);
    expect(getFirstLineChartProps().interpolateMissingValues).toBe(false);
  });

  it("charts cost and consumption in the driver's units", async () => {
    await renderStatistics({
      entries: buildMonthlyEntries([50, 50]),
      settings: { distanceUnit: 'mi', consumptionUnit: 'mpgUK' },
    });

    expect(await screen.findByLabelText('March, Corolla €16.09')).toBeOnTheScreen();
    expect(screen.getByLabelText('March, Corolla 35.3 UK mpg')).toBeOnTheScreen();
  });

  it('replaces both lines when no vehicle has two entries', async () => {
    await renderStatistics({ entries: [buildEntry()] });

    expect(await screen.findAllByText('Need at least two full entries')).toHaveLength(2);
  });

  it('keeps the cost line for a driver who never fills up completely', async () => {
    await renderStatistics({ entries: buildMonthlyEntries([40, 60], { full: false }) });

    expect(await screen.findByText('€10.00 on average')).toBeOnTheScreen();
  });
});

describe('the selection of Statistics', () => {
  it('limits the spending to the chosen period', async () => {
    const { user } = await renderStatistics(TWO_VEHICLES);

    await user.press(await screen.findByRole('radio', { name: '1 month' }));

    expect(await screen.findByRole('heading', { name: '€73.00' })).toBeOnTheScreen();
  });

  it('opens on the vehicle of the link', async () => {
    await renderStatistics({
      ...TWO_VEHICLES,
      route: `/statistics?vehicleId=${SECOND_VEHICLE_ID}`,
    });

    expect(await findSpendingHeadline()).toHaveTextContent(/€80.00/);
  });

  it('adds a vehicle to the vehicle of the link', async () => {
    const { user } = await renderStatistics({
      ...TWO_VEHICLES,
      route: `/statistics?vehicleId=${SECOND_VEHICLE_ID}`,
    });

    await user.press(await screen.findByRole('button', { name: 'Vehicles, Van' }));
    await user.press(await screen.findByRole('checkbox', { name: 'Corolla' }));
    await user.press(screen.getByRole('button', { name: 'Done' }));

    expect(await screen.findByRole('heading', { name: '€140.00' })).toBeOnTheScreen();
  });

  it('leaves archived vehicles out at first', async () => {
    const vehicles = [buildVehicle(), buildVehicle({ id: SECOND_VEHICLE_ID, archived: true })];

    await renderStatistics({ ...TWO_VEHICLES, vehicles });

    expect(await findSpendingHeadline()).toHaveTextContent(/€60.00/);
  });
});

describe('the sections of Statistics', () => {
  it('shows the quantity and average price of a fuel type', async () => {
    await renderStatistics({ entries: buildMonthlyEntries([50, 60], { quantity: 40 }) });

    expect(await screen.findByText('80 L')).toBeOnTheScreen();
    expect(screen.getByText('€1.375/L')).toBeOnTheScreen();
  });

  it('adds service costs to the running cost', async () => {
    await renderStatistics({
      entries: [buildEntry({ totalCost: 50 })],
      serviceRecords: [buildServiceRecord({ cost: 120 })],
    });

    expect(await screen.findByLabelText('Total, €170.00')).toBeOnTheScreen();
  });

  it('says when the period has no entries', async () => {
    await renderStatistics({ entries: [buildEntry({ dateTime: '2026-09-30T08:00:00Z' })] });

    expect(await screen.findByText('No entries in this period')).toBeOnTheScreen();
  });
});
