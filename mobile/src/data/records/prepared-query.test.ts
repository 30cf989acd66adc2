import { buildVehicle } from '../../../test/builders';
import { createTestDataContext } from '../../../test/test-database';
import { runInTransaction } from '../data-context';
import { vehicles } from '../schema/vehicles';
import { definePreparedQuery } from './prepared-query';

const getVehiclesQuery = definePreparedQuery((database) =>
  database.select().from(vehicles).prepare(),
);

describe('definePreparedQuery', () => {
  it('reuses the query of a database', async () => {
    const { database } = await createTestDataContext();

    expect(getVehiclesQuery(database)).toBe(getVehiclesQuery(database));
  });

  it('reuses the query in a nested transaction', async () => {
    const context = await createTestDataContext();

    const query = runInTransaction(context, (outerContext) =>
      runInTransaction(outerContext, ({ database }) => getVehiclesQuery(database)),
    );

    expect(query).toBe(getVehiclesQuery(context.database));
  });

  it('prepares the query again for another database', async () => {
    const first = await createTestDataContext();
    const second = await createTestDataContext({ vehicles: [buildVehicle()] });
    getVehiclesQuery(first.database);

    expect(getVehiclesQuery(second.database).all()).toHaveLength(1);
  });
});
