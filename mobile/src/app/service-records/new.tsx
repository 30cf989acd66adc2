export { NewServiceScreen as default } from '../../features/maintenance/service-records/new-service-screen';
