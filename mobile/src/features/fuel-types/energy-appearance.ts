import { VEHICLE_KIND_APPEARANCE } from '../../components/vehicles/vehicle-kind-appearance';

export const ENERGY_APPEARANCE = {
  liquid: VEHICLE_KIND_APPEARANCE.gas,
  electric: VEHICLE_KIND_APPEARANCE.electric,
};
