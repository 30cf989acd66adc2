import type { ReactElement, ReactNode } from 'react';

import { OverlayProvider } from '../components/ui/overlay-provider';
import { useSettings } from '../data/settings/settings-hooks';
import { SettingsProvider } from '../data/settings/settings-provider';
import { ReminderNotifications } from '../notifications/reminder-notifications';
import { FeedbackQueue } from '../sync/feedback/feedback-queue';
import { SyncProvider } from '../sync/sync-provider';
import { AppearanceProviders } from './appearance-providers';
import { RootStack } from './root-stack';

export function RootLayout(): ReactElement {
  return (
    <SettingsProvider>
      <StoredAppearanceProviders>
        <SyncProvider>
          <OverlayProvider>
            <RootStack />
            <ReminderNotifications />
            <FeedbackQueue />
          </OverlayProvider>
        </SyncProvider>
      </StoredAppearanceProviders>
    </SettingsProvider>
  );
}

function StoredAppearanceProviders({ children }: { children: ReactNode }): ReactElement {
  return <AppearanceProviders settings={useSettings()}>{children}</AppearanceProviders>;
}
