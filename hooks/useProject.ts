import { useEffect, useState } from 'react';
import { openProject, useProjects, type OpenProject } from '@/stores/projects';

/** A project with its contents, read when it is first needed. It is `missing` if it is gone or cannot be read. */
export function useProject(id: string): { contents?: OpenProject; missing: boolean } {
  const contents = useProjects(({ open }) => (Object.hasOwn(open, id) ? open[id] : undefined));
  const [tried, setTried] = useState<string>();
  useEffect(() => void openProject(id).then(() => setTried(id)), [id]);
  return { contents, missing: !contents && tried === id };
}
