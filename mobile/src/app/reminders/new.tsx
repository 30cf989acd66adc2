export { NewReminderScreen as default } from '../../features/maintenance/reminders/new-reminder-screen';
