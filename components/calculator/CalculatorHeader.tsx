import type { ReactElement, ReactNode } from 'react';
import { isWorthListing } from '@/calculators/work/unfinished';
import { IconButton } from '@/components/common/Button';
import { confirm } from '@/components/common/confirm';
import { StackHeader } from '@/components/common/StackHeader';
import { dismissToast, toast } from '@/components/common/toast';
import type { WorkHandle } from '@/hooks/useWork';
import { newId } from '@/functions/newId';
import { findDraft, useDrafts } from '@/stores/drafts';
import { useProjects } from '@/stores/projects';
import { discardWork, findSaved, setAside } from '@/stores/work';
import type { UnitSystem } from '@/types/measure';
import { SavedNotice } from './SavedNotice';
import { SystemSwitch } from './SystemSwitch';

interface Props {
  title: string;
  handle: WorkHandle;
  /** Left out where no field has a unit. */
  system?: UnitSystem;
  onSystem?: (to: UnitSystem) => void;
  children?: ReactNode;
}

function startNew(handle: WorkHandle): void {
  const draft = findDraft(handle.id);
  handle.show(newId());
  if (!draft) return dismissToast();
  if (isWorthListing(draft)) {
    setAside(handle);
    return toast.done('Kept with your unfinished work', { label: 'Discard', onPress: () => discardWork(handle) });
  }
  const undo = discardWork(handle);
  toast.done('Cleared', { label: 'Undo', onPress: () => (undo(), handle.show(handle.id)) });
}

async function discardChanges(handle: WorkHandle): Promise<void> {
  const question = { title: 'Discard changes?', text: 'This goes back to what was saved.', action: 'Discard' };
  if (await confirm({ ...question, danger: true }))
    toast.done('Back to the saved inputs', { label: 'Undo', onPress: discardWork(handle) });
}

/** Every calculator's header: which work this is, whether it is saved, a way to start anew, and the unit switch. */
export function CalculatorHeader({ title, handle, system, onSystem, children }: Props): ReactElement {
  const { id, onTile } = handle;
  const saved = useProjects(({ open }) => findSaved(open, id));
  const project = useProjects(({ open }) => saved && open[saved.projectId]?.project.name);
  const edited = useDrafts(({ drafts }) => drafts.some((draft) => draft.id === id));
  return (
    <>
      <StackHeader
        title={saved?.title ?? title}
        subtitle={saved && (edited ? 'Changes not saved' : `Saved in ${project}`)}
      >
        {onTile && (edited || saved) && (
          <IconButton icon="document-outline" label="Start new" onPress={() => startNew(handle)} />
        )}
        {!onTile && edited && (
          <IconButton icon="arrow-undo" label="Discard changes" onPress={() => void discardChanges(handle)} />
        )}
        {system && onSystem && <SystemSwitch system={system} onSystem={onSystem} />}
        {children}
      </StackHeader>
      {saved && !edited && <SavedNotice saved={saved} handle={handle} />}
    </>
  );
}
