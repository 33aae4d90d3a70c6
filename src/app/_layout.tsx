export { ErrorScreen as ErrorBoundary } from '../screens/error/error-screen';
export { RootLayout as default } from '../screens/navigation/root-layout';

// A link that opens any other route gets the tabs below it, so that Back has a destination.
export const unstable_settings = { anchor: '(tabs)' };
