import { format } from 'date-fns/format';
import { useIsFocused } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { isWorthListing } from '@/calculators/work/unfinished';
import { showCalculator } from '@/components/calculator/paths';
import { IconButton } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { confirm } from '@/components/common/confirm';
import { Row } from '@/components/common/Row';
import { Sheet } from '@/components/common/Sheet';
import { ShortList } from '@/components/common/ShortList';
import { accepted } from '@/components/common/toast';
import { useDrafts } from '@/stores/drafts';
import { useProjects } from '@/stores/projects';
import { discardDraft } from '@/stores/usedNumbers';
import type { Draft } from '@/types/work';

async function discard({ id, title, projectId }: Draft): Promise<void> {
  const text = projectId ? 'The saved calculation stays as it is.' : 'It has not been saved to a project.';
  const question = { title: `Discard ${projectId ? 'the changes to ' : ''}“${title}”?`, text, action: 'Discard' };
  if (await confirm({ ...question, danger: true })) accepted(await discardDraft(id));
}

interface RowProps {
  draft: Draft;
  prefix?: string;
  trailing: ReactNode;
  onOpen?: () => void;
}

function DraftRow({ draft, prefix = '', trailing, onOpen }: RowProps): ReactElement {
  const project = useProjects(({ summaries }) => summaries.find(({ id }) => id === draft.projectId)?.name);
  const open = (): void => {
    onOpen?.();
    showCalculator(draft.calculatorKey, draft.id);
  };
  return (
    <Row
      icon="time"
      title={prefix + draft.title}
      subtitle={project ? `Changes not saved · ${project}` : `Not saved · ${format(draft.updatedAt, 'd MMM, HH:mm')}`}
      trailing={trailing}
      onPress={open}
    />
  );
}

/** The latest unfinished work, and a way to the rest. */
export function Unfinished(): ReactElement | null {
  const inSight = useIsFocused();
  // Under an open calculator it would be drawn again at each key.
  const now = useDrafts((store) => (inSight ? store.drafts : undefined));
  const [held, setHeld] = useState(now ?? []);
  if (now && now !== held) setHeld(now);
  const [listing, setListing] = useState(false);
  const drafts = held.filter(isWorthListing);
  if (drafts.length === 0 && listing) setListing(false);
  if (drafts.length === 0) return null;
  const close = (): void => setListing(false);
  return (
    <Card flush>
      <DraftRow
        draft={drafts[0]}
        prefix="Continue "
        trailing={<IconButton kind="bare" icon="list" label="Unfinished work" onPress={() => setListing(true)} />}
      />
      {listing && (
        <Sheet title="Unfinished work" subtitle="Kept until you save or discard it" onClose={close}>
          <ShortList items={drafts} searchLabel="Search unfinished work" textOf={({ title }) => title}>
            {(draft) => (
              <DraftRow
                draft={draft}
                onOpen={close}
                trailing={
                  <IconButton
                    kind="danger"
                    icon="trash-outline"
                    label={`Discard ${draft.title}`}
                    onPress={() => void discard(draft)}
                  />
                }
              />
            )}
          </ShortList>
        </Sheet>
      )}
    </Card>
  );
}
