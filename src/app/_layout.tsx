export { FailureScreen as ErrorBoundary } from '@/ui/shell/failure-screen';
export { Root as default } from '@/ui/shell/root';

/** Puts the tabs under a screen that a link opened, so that Back leads to them. */
export const unstable_settings = { anchor: '(tabs)' };
