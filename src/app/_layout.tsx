export { AppShell as default } from '@/features/shell/app-shell';

// A screen that is opened by a deep link has the tabs beneath it.
export const unstable_settings = { anchor: '(member)/(tabs)' };
