import { useEffect, useState, type ReactElement } from 'react';
import { goBack } from '@/components/common/StackHeader';
import { accepted, toast } from '@/components/common/toast';
import { counted } from '@/functions/measure/format';
import { useBasis } from '@/hooks/useBasis';
import { currentLibrary, saveMaterials } from '@/stores/materials';
import type { Material } from '@/types/material';
import { ImportScreen } from './ImportScreen';

const WORDS = {
  formats: 'Excel (.xlsx, .xls) or CSV',
  needs: 'Each row needs a name, a unit and a price. A name that the Library has takes the new price.',
  example: 'Name, Unit, Price\nCement, bag, 390\nRiver sand, m³, 1850',
};

export function LibraryImport(): ReactElement | null {
  const basis = useBasis();
  const [stage, setStage] = useState<'saving' | 'saved'>();
  // The preview holds Back for itself, so the screen is left once that has gone.
  useEffect(() => {
    if (stage === 'saved') goBack();
  }, [stage]);

  async function save(materials: Material[]): Promise<void> {
    setStage('saving');
    const undo = accepted(await saveMaterials(materials));
    setStage(undo && 'saved');
    if (!undo) return;
    const action = { label: 'Undo', onPress: () => void undo().then(accepted) };
    toast.done(`Saved ${counted(materials.length, 'material', basis.decimalMark)}`, action);
  }
  if (stage === 'saved') return null;
  return (
    <ImportScreen
      title="Import prices"
      words={WORDS}
      importer={({ priceImporter }) => priceImporter(currentLibrary().materials, basis)}
      onAdd={(materials) => void save(materials)}
      adding={stage === 'saving'}
    />
  );
}
