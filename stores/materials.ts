import { create } from 'zustand';
import { LIMITS } from '@/constants/limits';
import { BUILT_IN_MATERIALS } from '@/data/builtInMaterials';
import { DEFAULT_DENSITIES } from '@/data/defaults';
import { materialWithId } from '@/functions/billing/library';
import { counted } from '@/functions/measure/format';
import { timestampAfter } from '@/functions/timestamp';
import { repository } from '@/services/storage';
import type { Densities } from '@/types/basis';
import type { Library, Material } from '@/types/material';
import type { Result } from '@/types/result';
import { byName, without } from './lists';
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

type Undo = () => Promise<Result<void>>;

/** Adds or replaces any number of materials, by id, in one write. It gives the function that takes all of that back. */
export function saveMaterials(edited: readonly Material[]): Promise<Result<Undo>> {
  return inTurn(async () => {
    const before = useMaterials.getState().materials;
    const saved = await putMaterials(edited);
    return () => inTurn(() => takeBack(saved, before));
  });
}

/** A material that was edited or deleted since it was saved is left as it now is. */
async function takeBack(saved: readonly Material[], before: readonly Material[]): Promise<void> {
  const { materials } = useMaterials.getState();
  const untouched = saved.filter(({ id, updatedAt }) => materialWithId(materials, id)?.updatedAt === updatedAt);
  const added = new Set(untouched.map(({ id }) => id));
  const restored = untouched.flatMap(({ id, updatedAt }) => {
    const old = materialWithId(before, id);
    if (old?.updatedAt === undefined) return [];
    added.delete(id);
    return { kind: 'material' as const, data: { ...old, updatedAt: timestampAfter(updatedAt) } };
  });
  await repository.change(
    restored,
    [...added].map((id) => ['material', id]),
  );
  await loadMaterials();
}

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
  const density = (id: keyof Densities): number => materialWithId(materials, id)?.density ?? DEFAULT_DENSITIES[id];
  return { cement: density('cement'), sand: density('sand'), gravel: density('gravel') };
}
