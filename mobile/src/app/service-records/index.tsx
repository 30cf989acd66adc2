export { ServiceHistoryScreen as default } from '../../features/maintenance/service-records/service-history-screen';
