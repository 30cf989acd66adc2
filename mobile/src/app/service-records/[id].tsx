export { EditServiceScreen as default } from '../../features/maintenance/service-records/edit-service-screen';
