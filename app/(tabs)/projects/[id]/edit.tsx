import type { ReactElement } from 'react';
import { ProjectEditor } from '@/components/deferred';
import { ProjectRoute } from '@/components/projects/ProjectRoute';

export default function EditProjectPage(): ReactElement {
  return <ProjectRoute>{({ project }) => <ProjectEditor project={project} />}</ProjectRoute>;
}
