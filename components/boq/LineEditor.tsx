import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { BLANK_LINE } from '@/calculators/records/boqLine';
import { Button, IconButton } from '@/components/common/Button';
import { confirm } from '@/components/common/confirm';
import { NotFound } from '@/components/common/NotFound';
import { Screen, ScrollBody } from '@/components/common/Screen';
import { Sheet } from '@/components/common/Sheet';
import { StackHeader } from '@/components/common/StackHeader';
import { TotalBanner } from '@/components/common/TotalBanner';
import { FieldList } from '@/components/fields/FieldList';
import { useEditor } from '@/components/saving/useEditor';
import { removeItem } from '@/functions/billing/boq';
import type { ItemFigures } from '@/functions/billing/items';
import { newId } from '@/functions/newId';
import { useBasis } from '@/hooks/useBasis';
import { useLineDraft } from '@/hooks/useLineDraft';
import { saveItem } from '@/stores/billing';
import { changeProject } from '@/stores/projects';
import type { Project } from '@/types/project';
import { amountText, workingText } from './labels';
import { Offers } from './Offers';
import { Prompt } from './Prompt';

/** One line of a BOQ: a stored one, or a new one that is typed or taken from the library. */
export function LineEditor({ project }: { project: Project }): ReactElement {
  const { itemId } = useLocalSearchParams<{ itemId: string }>();
  const basis = useBasis();
  const [stored] = useState(() => project.items.find((item) => item.id === itemId));
  const [id] = useState(() => stored?.id ?? newId());
  const [choosing, setChoosing] = useState(itemId === 'library');
  const [focus, setFocus] = useState(itemId === 'new' ? 'description' : undefined);
  const [tried, setTried] = useState(false);
  const form = useLineDraft(stored ?? BLANK_LINE);
  const { item, reading, convertedFrom } = form;
  const { onBack, busy, commit } = useEditor(form.edited);
  if (!stored && itemId !== 'new' && itemId !== 'library') return <NotFound what="line" />;

  const save = (): void => (reading.valid ? commit(() => saveItem(project.id, id, item)) : setTried(true));
  const remove = async (): Promise<void> => {
    const question = { title: 'Delete this line?', text: stored?.description ?? '', action: 'Delete', danger: true };
    if (await confirm(question)) commit(() => changeProject(project.id, (now) => removeItem(now, id)));
  };
  const choose = (chosen: ItemFigures): void => {
    form.replace(chosen);
    setChoosing(false);
    setFocus(chosen.quantity ? undefined : 'quantity');
  };
  const readable = reading.values.quantity !== undefined && !reading.fields.rate.error;

  return (
    <Screen
      header={
        <StackHeader title={stored ? 'Edit line' : 'New line'} subtitle={project.name} onBack={onBack}>
          {stored && <IconButton icon="trash-outline" label="Delete line" onPress={() => void remove()} />}
        </StackHeader>
      }
      pinned={
        <TotalBanner
          label="Amount"
          text={readable ? amountText(item, basis) : undefined}
          note={workingText(item, basis)}
          problem="Enter a quantity and a rate"
        />
      }
      footer={
        <>
          <Button grow icon="cube-outline" label="From library" onPress={() => setChoosing(true)} />
          <Button grow kind="brand" label="Save line" busy={busy} onPress={save} />
        </>
      }
    >
      <ScrollBody>
        <FieldList
          key={focus}
          fields={form.fields}
          reading={reading}
          autoFocus={focus}
          showMissing={tried}
          onChange={form.change}
          onSubmit={save}
        />
      </ScrollBody>
      {convertedFrom && (
        <Prompt
          text={`Converted from ${workingText(convertedFrom, basis)}`}
          action="Keep numbers"
          onPress={form.keepFigures}
        />
      )}
      {choosing && (
        <Sheet title="From library" subtitle={item.description} onClose={() => setChoosing(false)}>
          <Offers line={item} onChoose={choose} />
        </Sheet>
      )}
    </Screen>
  );
}
