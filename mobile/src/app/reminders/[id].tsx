export { EditReminderScreen as default } from '../../features/maintenance/reminders/edit-reminder-screen';
