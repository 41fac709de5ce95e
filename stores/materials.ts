import { create } from 'zustand';
import { LIMITS } from '@/constants/limits';
import { BUILT_IN_MATERIALS } from '@/data/builtInMaterials';
import { DEFAULT_DENSITIES } from '@/data/defaults';
import { counted } from '@/functions/measure/format';
import { timestampAfter } from '@/functions/timestamp';
import { repository } from '@/services/storage';
import type { Densities } from '@/types/basis';
import type { Library, Material } from '@/types/material';
import type { Result } from '@/types/result';
import { byName, including, without } from './lists';
import { inTurn, Refusal, withinLimits } from './queue';
import { useSettings } from './settings';

/** A built-in material is stored only once the user changes it, so deleting it resets it. */
const withBuiltIns = (stored: Material[]): Material[] =>
  byName([...stored, ...BUILT_IN_MATERIALS.filter(({ id }) => !stored.some((material) => material.id === id))]);

/** By name. */
export const useMaterials = create<{ materials: Material[] }>(() => ({ materials: withBuiltIns([]) }));

export async function loadMaterials(): Promise<void> {
  useMaterials.setState({ materials: withBuiltIns(await repository.getAll('material')) });
}

async function putMaterials(edited: readonly Material[]): Promise<Material[]> {
  const all = new Map(useMaterials.getState().materials.map((material) => [material.id, material]));
  const count = all.size;
  const saved = edited.map((each) => {
    const isBuiltIn = BUILT_IN_MATERIALS.some(({ id }) => id === each.id);
    const material = { ...each, isBuiltIn, updatedAt: timestampAfter(all.get(each.id)?.updatedAt) };
    all.set(material.id, material);
    return material;
  });
  if (all.size > Math.max(count, LIMITS.materials))
    throw new Refusal(`The Library holds at most ${counted(LIMITS.materials, 'material')}`);
  await repository.put(saved.flatMap((data) => withinLimits({ kind: 'material', data })));
  useMaterials.setState({ materials: byName([...all.values()]) });
  return saved;
}

/** Adds or replaces any number of materials, by id, in one write. */
export const saveMaterials = (edited: readonly Material[]): Promise<Result<Material[]>> =>
  inTurn(() => putMaterials(edited));

export const saveMaterial = (edited: Material): Promise<Result<Material>> =>
  inTurn(async () => (await putMaterials([edited]))[0]);

export const currentLibrary = (): Library => ({
  materials: useMaterials.getState().materials,
  currency: useSettings.getState().settings.currency,
});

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
