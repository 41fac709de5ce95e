import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { readMaterial } from '@/calculators/records/material';
import { Button } from '@/components/common/Button';
import { confirm } from '@/components/common/confirm';
import { Screen, ScrollBody } from '@/components/common/Screen';
import { StackHeader } from '@/components/common/StackHeader';
import { FieldList } from '@/components/fields/FieldList';
import { useEditor } from '@/components/saving/useEditor';
import { useBasis } from '@/hooks/useBasis';
import { deleteMaterial, saveMaterial, useMaterials } from '@/stores/materials';
import type { Entries } from '@/types/measure';
import { pricesText } from './labels';

/** Edits the material that the route names, or makes one with that id. */
export function MaterialEditor(): ReactElement {
  const { materialId } = useLocalSearchParams<{ materialId: string }>();
  const [material] = useState(() => useMaterials.getState().materials.find(({ id }) => id === materialId));
  const [entries, setEntries] = useState<Entries>({});
  const [tried, setTried] = useState(false);
  const basis = useBasis();
  const { fields, reading, material: edited } = readMaterial(materialId, material, entries, basis);
  const { onBack, busy, commit } = useEditor(Object.keys(entries).length > 0);

  const save = (): void => (reading.valid ? commit(() => saveMaterial(edited)) : setTried(true));
  const action = material?.isBuiltIn ? 'Reset' : 'Delete';
  const remove = async (): Promise<void> => {
    const text = material?.isBuiltIn
      ? 'It goes back to its usual density, with no price.'
      : 'BOQ lines that it priced keep their rates.';
    if (await confirm({ title: `${action} “${material?.name}”?`, text, action, danger: true }))
      commit(() => deleteMaterial(materialId));
  };

  return (
    <Screen
      header={
        <StackHeader
          title={material ? 'Edit material' : 'New material'}
          subtitle={edited.name && pricesText(edited)}
          onBack={onBack}
        />
      }
      footer={
        <>
          {material?.updatedAt !== undefined && (
            <Button grow kind="danger" label={action} onPress={() => void remove()} />
          )}
          <Button grow kind="brand" label="Save" busy={busy} onPress={save} />
        </>
      }
    >
      <ScrollBody>
        <FieldList
          fields={fields}
          reading={reading}
          autoFocus={material ? undefined : 'name'}
          showMissing={tried}
          onChange={(key, entry) => setEntries((now) => ({ ...now, [key]: entry }))}
          onSubmit={save}
        />
      </ScrollBody>
    </Screen>
  );
}
