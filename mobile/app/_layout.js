export { Mishap as ErrorBoundary } from '../src/components/shell/Mishap';
export { RootStack as default } from '../src/components/shell/RootStack';

// A screen that a link opens has the tabs behind it.
export const unstable_settings = { anchor: '(tabs)' };
