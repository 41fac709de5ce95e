import type { ReactElement } from 'react';
import { View } from 'react-native';
import { toast } from '@/components/common/toast';
import { followAll, isOutOfDate, type Billable } from '@/functions/billing/follow';
import { isUnpriced } from '@/functions/billing/items';
import { takeLibraryPrices } from '@/functions/billing/moves';
import { counted } from '@/functions/measure/format';
import { useBasis } from '@/hooks/useBasis';
import { useLibrary } from '@/hooks/useLibrary';
import { changeProject } from '@/stores/projects';
import type { Project } from '@/types/project';
import { effectText, listedText } from './labels';
import { Prompt } from './Prompt';

interface Props {
  project: Project;
  calculations: readonly (Billable & { title: string })[];
  onPriceAll: () => void;
}

async function applyWithUndo(before: Project, change: (project: Project) => Project, done: string): Promise<void> {
  const changed = await changeProject(before.id, change);
  if (!changed.ok) return toast.error(changed.error);
  const undo = async (): Promise<void> => {
    let isTooLate = false;
    const undone = await changeProject(before.id, (now) => {
      isTooLate = now.updatedAt !== changed.value.updatedAt;
      return isTooLate ? now : { ...now, items: before.items, rates: before.rates };
    });
    if (!undone.ok || isTooLate) toast.error(undone.ok ? 'Not undone: the project has changed since' : undone.error);
  };
  toast.done(done, { label: 'Undo', onPress: () => void undo() });
}

/** What a bill needs a look at, each with its effect on the total and the one tap that puts it right. */
export function BillPrompts({ project, calculations, onPriceAll }: Props): ReactElement | null {
  const library = useLibrary();
  const { decimalMark } = useBasis();
  const stale = calculations.filter((calculation) => isOutOfDate(project, calculation));
  const { project: repriced, moved } = takeLibraryPrices(project, library.materials);
  const unpriced = project.items.filter(isUnpriced).length;
  if (stale.length + moved.length + unpriced === 0) return null;

  const update = (now: Project): Project => followAll(now, stale, library);
  const take = (now: Project): Project => takeLibraryPrices(now, library.materials).project;
  const staleName = stale.length === 1 ? stale[0].title : counted(stale.length, 'calculation');
  const movedText =
    moved.length === 1
      ? `${moved[0].name} is now ${listedText(moved[0], { currency: project.currency, decimalMark })} in the Library`
      : `The Library has ${counted(moved.length, 'new price')}`;
  return (
    <View className="gap-1">
      {stale.length > 0 && (
        <Prompt
          text={`Out of date with ${staleName}: ${effectText(project, update(project), decimalMark)}`}
          action="Update"
          onPress={() => void applyWithUndo(project, update, 'Lines updated')}
        />
      )}
      {moved.length > 0 && (
        <Prompt
          text={`${movedText}: ${effectText(project, repriced, decimalMark)}`}
          action={moved.length === 1 ? 'Take it' : 'Take them'}
          onPress={() => void applyWithUndo(project, take, `${counted(moved.length, 'price')} taken from the Library`)}
        />
      )}
      {unpriced > 0 && (
        <Prompt
          text={counted(unpriced, 'unpriced line', decimalMark)}
          action={unpriced === 1 ? 'Price it' : 'Price them'}
          onPress={onPriceAll}
        />
      )}
    </View>
  );
}
