import { createContext, use } from 'react';
import type { OpenMark } from '@/calculators/schedule/openMark';
import type { JobProps } from '@/components/job/pages';
import type { MarkEditing } from './useMarkEditing';

/** What the parts of a mark's page share. Each takes what it shows, so that a key draws little more than its field. */
interface MarkOnPage {
  props: JobProps;
  shown: OpenMark;
  editing: MarkEditing;
  /** The key of the field being edited. */
  active?: string;
  onActive: (key?: string) => void;
}

export const MarkContext = createContext<MarkOnPage | undefined>(undefined);

export const useMarkOnPage = (): MarkOnPage => use(MarkContext)!;
