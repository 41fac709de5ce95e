import { useDeferredValue, type ReactElement } from 'react';
import { Prompt } from '@/components/boq/Prompt';
import type { OpenProject } from '@/stores/projects';
import { useDrift } from './useDrift';

interface Props extends Pick<OpenProject, 'project' | 'calculations'> {
  onShow: () => void;
}

/** Says so when the bill is no longer what the client holds. */
export function DriftPrompt({ project, calculations, onShow }: Props): ReactElement | null {
  // Comparing a long bill must not hold up the line that was just saved.
  const { last, drift } = useDrift(useDeferredValue(project), calculations);
  if (!last || !drift) return null;
  return <Prompt text={`Since revision ${last.letter}: ${drift.summary}`} action="Compare" onPress={onShow} />;
}
