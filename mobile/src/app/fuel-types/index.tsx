export { FuelTypesScreen as default } from '../../features/fuel-types/fuel-types-screen';
