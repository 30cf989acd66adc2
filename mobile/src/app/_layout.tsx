export { RootLayout as default } from '../root/root-layout';
export { StartupErrorScreen as ErrorBoundary } from '../root/startup-error-screen';
