import { create } from 'zustand';
import { BUILT_IN_MATERIALS } from '@/data/builtInMaterials';
import { DEFAULT_DENSITIES } from '@/data/defaults';
import { timestampAfter } from '@/functions/timestamp';
import { repository } from '@/services/storage';
import type { Densities } from '@/types/basis';
import type { Material } from '@/types/material';
import type { Result } from '@/types/result';
import { byName, including, without } from './lists';
import { inTurn, save } from './queue';

/** A built-in material is stored only once the user changes it, so deleting it resets it. */
const withBuiltIns = (stored: Material[]): Material[] =>
  byName([...stored, ...BUILT_IN_MATERIALS.filter(({ id }) => !stored.some((material) => material.id === id))]);

/** By name. */
export const useMaterials = create<{ materials: Material[] }>(() => ({ materials: withBuiltIns([]) }));

export async function loadMaterials(): Promise<void> {
  useMaterials.setState({ materials: withBuiltIns(await repository.getAll('material')) });
}

export function saveMaterial(edited: Material): Promise<Result<Material>> {
  return inTurn(async () => {
    const before = await repository.get('material', edited.id);
    const isBuiltIn = BUILT_IN_MATERIALS.some(({ id }) => id === edited.id);
    const material = { ...edited, isBuiltIn, updatedAt: timestampAfter(before?.updatedAt) };
    await save({ kind: 'material', data: material });
    useMaterials.setState(({ materials }) => ({ materials: byName(including(materials, material)) }));
    return material;
  });
}

/** BOQ lines that it priced stay as they are: each has its own copy of the rate. */
export function deleteMaterial(id: string): Promise<Result<void>> {
  return inTurn(async () => {
    await repository.delete('material', [id]);
    useMaterials.setState(({ materials }) => ({ materials: withBuiltIns(without(materials, id)) }));
  });
}

export function densitiesOf(materials: Material[]): Densities {
  const density = (id: keyof Densities): number =>
    materials.find((material) => material.id === id)?.density ?? DEFAULT_DENSITIES[id];
  return { cement: density('cement'), sand: density('sand'), gravel: density('gravel') };
}
