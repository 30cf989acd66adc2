export { MaintenanceScreen as default } from '../features/maintenance/overview/maintenance-screen';
