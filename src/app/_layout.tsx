export { RecoveryScreen as ErrorBoundary } from '../screens/Recovery/RecoveryScreen';
export { RootLayout as default } from '../screens/Root/RootLayout';

// A deep link opens on top of the pager, so that back leads there.
export const unstable_settings = { anchor: 'index' };
