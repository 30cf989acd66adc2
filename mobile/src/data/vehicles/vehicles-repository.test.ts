import { buildVehicle, SECOND_VEHICLE_ID, VEHICLE_ID } from '../../../test/builders';
import { createTestDataContext } from '../../../test/test-database';
import { updateDeviceState } from '../device-state/device-state-repository';
import { createVehicle, getVehicleSelection } from './vehicles-repository';

const secondVehicle = buildVehicle({ id: SECOND_VEHICLE_ID, name: 'Leaf' });

it('selects a new vehicle', async () => {
  const context = await createTestDataContext({ vehicles: [buildVehicle()] });

  createVehicle(context, secondVehicle);

  expect(getVehicleSelection(context.database).selectedVehicle?.name).toBe('Leaf');
});

it('selects the first active vehicle when the remembered one is archived', async () => {
  const { database } = await createTestDataContext({
    vehicles: [buildVehicle({ archived: true }), secondVehicle],
  });
  updateDeviceState(database, { selectedVehicleId: VEHICLE_ID });

  expect(getVehicleSelection(database).selectedVehicle?.name).toBe('Leaf');
});

it("keeps a vehicle's colour when an earlier vehicle is archived", async () => {
  const { database } = await createTestDataContext({
    vehicles: [buildVehicle({ archived: true }), secondVehicle],
  });

  expect(getVehicleSelection(database).activeVehicles).toMatchObject([
    { name: 'Leaf', colorIndex: 1 },
  ]);
});
