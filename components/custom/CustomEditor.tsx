import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { customKey } from '@/calculators/custom';
import { customForm, customOf, draftOf } from '@/calculators/custom/editing';
import type { Field } from '@/calculators/fields/types';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { confirm } from '@/components/common/confirm';
import { Screen, ScrollBody } from '@/components/common/Screen';
import { StackHeader } from '@/components/common/StackHeader';
import { toast } from '@/components/common/toast';
import { FieldList } from '@/components/fields/FieldList';
import { useEditor } from '@/components/saving/useEditor';
import { LIMITS } from '@/constants/limits';
import { newId } from '@/functions/newId';
import { useBasis } from '@/hooks/useBasis';
import { deleteCustomCalc, saveCustomCalc, useCustomCalcs } from '@/stores/customCalcs';

const LISTS = [
  { list: 'variables', noun: 'variable', most: LIMITS.customVariables },
  { list: 'formulas', noun: 'formula', most: LIMITS.customFormulas },
] as const;

/** Edits the custom calculator that the route names, or makes a new one. */
export function CustomEditor(): ReactElement {
  const params = useLocalSearchParams<{ id: string }>();
  const [{ id, custom, first }] = useState(() => {
    const found = useCustomCalcs.getState().customCalcs.find((each) => each.id === params.id);
    return { id: found?.id ?? newId(), custom: found, first: draftOf(found) };
  });
  const [draft, setDraft] = useState(first);
  const [tried, setTried] = useState(false);
  const form = customForm(draft, useBasis());
  const { reading } = form;
  const { onBack, busy, commit } = useEditor(draft !== first);

  const save = (): void => {
    if (reading.valid)
      return commit(
        () => saveCustomCalc(customOf(id, draft, reading)),
        custom ? undefined : () => router.replace(`/calculator/${customKey(id)}`),
      );
    setTried(true);
    toast.error('Not saved. Put right the fields marked in red.');
  };
  const remove = async (): Promise<void> => {
    if (
      !(await confirm({
        title: `Delete “${custom?.name}”?`,
        text: 'Calculations made with it still open, saved or unfinished.',
        action: 'Delete',
        danger: true,
      }))
    )
      return;
    commit(
      () => deleteCustomCalc(id),
      () => router.dismissTo('/'),
    );
  };
  const inputs = (fields: Field[], isNew = false): ReactElement => (
    <FieldList
      bare
      fields={fields}
      reading={reading}
      autoFocus={isNew ? fields[0].key : undefined}
      showMissing={tried}
      onChange={(key, entry) => setDraft((now) => ({ ...now, entries: { ...now.entries, [key]: entry } }))}
    />
  );

  return (
    <Screen
      header={<StackHeader title={custom ? 'Edit calculator' : 'New calculator'} onBack={onBack} />}
      footer={
        <>
          {custom && <Button grow kind="danger" label="Delete" onPress={() => void remove()} />}
          <Button grow kind="brand" label="Save" busy={busy} onPress={save} />
        </>
      }
    >
      <ScrollBody>
        <Card>{inputs([form.name])}</Card>
        {LISTS.flatMap(({ list, noun, most }) => [
          ...draft[list].map((row, at) => (
            <Card key={row}>
              {inputs(form[list][at], !first[list].includes(row))}
              {draft[list].length > 1 && (
                <Button
                  kind="plain"
                  icon="trash-outline"
                  label={`Remove ${noun} ${at + 1}`}
                  onPress={() => setDraft({ ...draft, [list]: draft[list].filter((other) => other !== row) })}
                />
              )}
            </Card>
          )),
          <Button
            key={list}
            icon="add"
            label={draft[list].length < most ? `Add ${noun}` : `At most ${most} ${noun}s`}
            disabled={draft[list].length >= most}
            onPress={() => setDraft({ ...draft, [list]: [...draft[list], newId()] })}
          />,
        ])}
      </ScrollBody>
    </Screen>
  );
}
