import commonSection from './common.json';
import unitsSection from './units.json';
import validationSection from './validation.json';
import onboardingSection from './onboarding.json';
import dashboardSection from './dashboard.json';
import entriesSection from './entries.json';
import historySection from './history.json';
import statisticsSection from './statistics.json';
import vehiclesSection from './vehicles.json';
import fuelTypesSection from './fuelTypes.json';
import maintenanceSection from './maintenance.json';
import exportSection from './export.json';
import reportSection from './report.json';
import importSection from './import.json';
import backupSection from './backup.json';
import moreSection from './more.json';
import settingsSection from './settings.json';
import accountSection from './account.json';
import serverErrorsSection from './serverErrors.json';
import feedbackSection from './feedback.json';
import aboutSection from './about.json';
import shellSection from './shell.json';

export const en = {
  common: commonSection,
  units: unitsSection,
  validation: validationSection,
  onboarding: onboardingSection,
  dashboard: dashboardSection,
  entries: entriesSection,
  history: historySection,
  statistics: statisticsSection,
  vehicles: vehiclesSection,
  fuelTypes: fuelTypesSection,
  maintenance: maintenanceSection,
  export: exportSection,
  report: reportSection,
  import: importSection,
  backup: backupSection,
  more: moreSection,
  settings: settingsSection,
  account: accountSection,
  serverErrors: serverErrorsSection,
  feedback: feedbackSection,
  about: aboutSection,
  shell: shellSection,
};
