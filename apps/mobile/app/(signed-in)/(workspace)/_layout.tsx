export { WorkspaceLayout as default } from '@/navigation/WorkspaceLayout';

// Keeps the tabs below a screen that a deep link opens.
export const unstable_settings = { anchor: '(tabs)' };
