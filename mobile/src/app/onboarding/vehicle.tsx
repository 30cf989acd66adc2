export { FirstVehicleScreen as default } from '../../features/onboarding/first-vehicle-screen';
