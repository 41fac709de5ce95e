import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { toast } from '@/components/common/toast';
import { chooseBackup, restoreBackup, type Offer, type Scope } from '@/stores/restore';
import type { RestorePlan } from '@/types/backup';
import { RestoreSheet } from './RestoreSheet';
import { useFileJob, type FileJob } from './useFileJob';

/** Picks a file, says in `sheet` what it would do to this phone, and does that once the user agrees. */
export function useRestore(scope: Scope): FileJob & { choose: () => void; sheet: ReactNode } {
  const job = useFileJob();
  const [offer, setOffer] = useState<Offer>();
  const choose = (): void => job.run('Checking the file', (on) => chooseBackup(on, scope), setOffer);

  function opened({ projects }: RestorePlan): void {
    if (projects.length === 1 && scope === 'projects') router.navigate(`/projects/${projects[0].id}`);
    toast.done(projects.length === 1 ? 'Project opened' : 'Projects opened');
  }
  function restore({ backup, projectsOnly }: Offer): void {
    setOffer(undefined);
    const done = projectsOnly ? opened : () => toast.done('Backup restored');
    job.run(projectsOnly ? 'Opening' : 'Restoring', (on) => restoreBackup(backup, on), done);
  }

  const sheet = offer && (
    <RestoreSheet offer={offer} onRestore={() => restore(offer)} onClose={() => setOffer(undefined)} />
  );
  return { ...job, choose, sheet };
}
