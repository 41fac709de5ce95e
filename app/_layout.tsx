import '@/global.css';
import { fetchScreensOnFirstTouch } from '@/components/deferred';
import { Crashed } from '@/components/shell/Crashed';
import { watchBrowserBack } from '@/hooks/useBrowserBack';

watchBrowserBack();
fetchScreensOnFirstTouch();

export { AppRoot as default } from '@/components/shell/AppRoot';

export const unstable_settings = { anchor: '(tabs)/(calculators)', screenErrorBoundary: Crashed };
