import { confirm } from '@/components/common/confirm';
import { toast } from '@/components/common/toast';
import type { Result } from '@/types/result';

/** Asks before a record in a list is deleted, and says so if that fails. `effect` is what else happens. */
export async function confirmDelete(name: string, remove: () => Promise<Result<unknown>>, effect = ''): Promise<void> {
  const text = `${effect} This cannot be undone.`.trim();
  if (!(await confirm({ title: `Delete “${name}”?`, text, action: 'Delete', danger: true }))) return;
  const deleted = await remove();
  if (!deleted.ok) toast.error(deleted.error);
}
