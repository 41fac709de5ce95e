import type { ReactElement } from 'react';
import { LineEditor } from '@/components/deferred';
import { ProjectRoute } from '@/components/projects/ProjectRoute';

export default function LinePage(): ReactElement {
  return <ProjectRoute>{(contents) => <LineEditor {...contents} />}</ProjectRoute>;
}
