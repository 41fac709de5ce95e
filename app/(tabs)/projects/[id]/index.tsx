import type { ReactElement } from 'react';
import { ProjectScreen } from '@/components/deferred';
import { ProjectRoute } from '@/components/projects/ProjectRoute';

export default function ProjectPage(): ReactElement {
  return <ProjectRoute>{(contents) => <ProjectScreen {...contents} />}</ProjectRoute>;
}
