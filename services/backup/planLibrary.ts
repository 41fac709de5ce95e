import { BUILT_IN_MATERIALS } from '@/data/builtInMaterials';
import { byOrigin } from '@/functions/history/ids';
import { matchVersions } from '@/functions/history/match';
import { place, takenBy } from '@/functions/history/place';
import type { StoredRecord } from '@/types/stored';
import { isSameRecord } from './covers';
import { copyOf, ofKind, outcomesOf, type Planning } from './planning';

export async function planLibrary(kind: 'material' | 'customCalc', planning: Planning): Promise<void> {
  const { repository, backup, plan, label } = planning;
  const file = ofKind(backup.records, kind).map(copyOf);
  if (file.length === 0) return;
  const phone = (await repository.getAllStored(kind)).map(copyOf);
  const [held, taken] = [byOrigin(phone), takenBy(phone)];
  for (const [origin, versions] of byOrigin(file)) {
    for (const match of matchVersions(versions, held.get(origin) ?? [], { covers: isSameRecord })) {
      const placed = place(match, taken, label);
      plan.outcomes.push(...outcomesOf(kind, match, placed));
      if (!placed) continue;
      const { id, name, history } = placed;
      const builtIn = kind === 'material' && { isBuiltIn: BUILT_IN_MATERIALS.some((one) => one.id === id) };
      plan.changes.push({ kind, data: { ...match.incoming.content, ...builtIn, id, name }, history } as StoredRecord);
    }
  }
}
