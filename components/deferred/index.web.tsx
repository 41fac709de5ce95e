import { useEffect, type ComponentType, type ReactElement } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';

type Screens = typeof import('./screens');

const useScript = create<{ screens?: Screens; failed?: boolean }>(() => ({}));

function fetchScreens(): void {
  if (useScript.getState().screens) return;
  import('./screens').then(
    (screens) => useScript.setState({ screens }),
    () => useScript.setState({ failed: true }),
  );
}

/** So the script is in before it is needed, and a connection that is lost after that takes nothing away. */
export function fetchScreensOnFirstTouch(): void {
  for (const type of ['pointerdown', 'keydown']) addEventListener(type, fetchScreens, { once: true, capture: true });
}

function Waiting(): ReactElement {
  const failed = useScript((script) => script.failed);
  useEffect(fetchScreens, []);
  return (
    <View className="flex-1 bg-page">
      {failed && (
        <EmptyState icon="cloud-offline-outline" title="This screen could not be loaded" text="Your work is safe.">
          <Button label="Try again" onPress={fetchScreens} />
        </EmptyState>
      )}
    </View>
  );
}

/** Not React's `lazy`, which would hold its fallback for 300 ms and never try a failed fetch again. */
const deferred = (name: keyof Screens): ComponentType =>
  function Deferred(props: object): ReactElement {
    const Own = useScript(({ screens }) => screens?.[name]) as ComponentType | undefined;
    return Own ? <Own {...props} /> : <Waiting />;
  };

export const LineEditor = deferred('LineEditor');
export const CustomEditor = deferred('CustomEditor');
export const CuttingView = deferred('CuttingView');
export const ImportPage = deferred('ImportPage');
export const LibraryImport = deferred('LibraryImport');
export const LibraryScreen = deferred('LibraryScreen');
export const MaterialEditor = deferred('MaterialEditor');
export const BarsPage = deferred('BarsPage');
export const NoteScreen = deferred('NoteScreen');
export const ProjectEditor = deferred('ProjectEditor');
export const ProjectScreen = deferred('ProjectScreen');
export const ProjectsScreen = deferred('ProjectsScreen');
export const MarkPage = deferred('MarkPage');
export const SteelSettingsPage = deferred('SteelSettingsPage');
export const SteelView = deferred('SteelView');
export const SettingsScreen = deferred('SettingsScreen');
