export { ScreenStack as default } from '@/components/shell/ScreenStack';

export const unstable_settings = { anchor: 'index' };
