import type { ReactElement } from 'react';
import { NoteScreen } from '@/components/deferred';
import { ProjectRoute } from '@/components/projects/ProjectRoute';

export default function NotePage(): ReactElement {
  return <ProjectRoute>{(contents) => <NoteScreen {...contents} />}</ProjectRoute>;
}
