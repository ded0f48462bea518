export { RootLayout as default } from '../src/features/app-shell/root-layout';
export { CrashScreen as ErrorBoundary } from '../src/features/app-shell/crash-screen';

// A deep link opens with the tabs underneath it.
export const unstable_settings = { anchor: '(tabs)' };
