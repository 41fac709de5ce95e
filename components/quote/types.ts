import type { OpenProject } from '@/stores/projects';

export type QuoteSheet =
  'sections' | 'markup' | 'purchases' | 'summary' | 'export' | 'copy' | 'changes' | { revision: string };

/** What each sheet over the BOQ is given. */
export interface BillSheetProps extends Pick<OpenProject, 'project' | 'calculations'> {
  onClose: () => void;
}
