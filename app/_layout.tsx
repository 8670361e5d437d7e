export { CrashPage as ErrorBoundary } from '../src/components/shell/CrashPage';
export { RootStack as default } from '../src/components/shell/RootStack';

// Puts the tabs behind a screen that a link opens, so that it has a way back.
export const unstable_settings = { anchor: '(tabs)' };
