export { NewVehicleScreen as default } from '../../features/vehicles/new-vehicle-screen';
