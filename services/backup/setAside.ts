import { LIMITS } from '@/constants/limits';
import { unlinked } from '@/functions/billing/unlinked';
import type { BoqItem, Project } from '@/types/project';

const SUFFIX = ' (before restore)';

const billed = ({ id, description, quantity, unit, rate }: BoqItem): string =>
  JSON.stringify([id, description, quantity, unit, rate]);

/**
 * A project's date moves with any edit, even to a note, so the older copy may still have the newer lines.
 * If `newer` lacks any of them, the old BOQ is kept as a project of its own.
 */
export function setAside(older: Project, newer: Project): Project | undefined {
  const kept = new Set(newer.items.map(billed));
  if (older.items.every((item) => kept.has(billed(item)))) return undefined;
  const id = `${older.id}.${Date.parse(older.updatedAt)}`;
  return {
    ...older,
    id,
    name: older.name.slice(0, LIMITS.name - SUFFIX.length) + SUFFIX,
    items: older.items.map((item) => ({ ...unlinked(item), projectId: id })),
  };
}
