import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { NotFound } from '@/components/common/NotFound';
import { Screen } from '@/components/common/Screen';
import { StackHeader } from '@/components/common/StackHeader';
import { useProject } from '@/hooks/useProject';
import type { OpenProject } from '@/stores/projects';

/** Shows a screen of the project that the route names, once that has been read. */
export function ProjectRoute({ children }: { children: (contents: OpenProject) => ReactElement }): ReactElement {
  const { contents, missing } = useProject(useLocalSearchParams<{ id: string }>().id);
  if (contents) return children(contents);
  return missing ? <NotFound what="project" /> : <Screen header={<StackHeader title="Project" />}>{null}</Screen>;
}
