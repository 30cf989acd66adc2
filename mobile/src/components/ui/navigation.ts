import { router } from 'expo-router';

/** Opens the Dashboard when a link or notification opened the screen without a history. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Opens the Dashboard and clears the history, so that Back does not reopen a finished flow. */
export function returnToDashboard(): void {
  if (router.canDismiss()) router.dismissAll();
  router.replace('/');
}
