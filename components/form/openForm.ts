import { createContext, use } from 'react';
import type { FormRun } from '@/calculators/runForm';
import type { FormCalculator } from '@/calculators/types';
import type { Work } from '@/hooks/useWork';
import type { Source } from '@/stores/source';
import type { FormState } from '@/types/form';
import type { Entry } from '@/types/measure';

interface OpenForm {
  calculator: FormCalculator;
  work: Work<FormState>;
  /** What the typing gives. Each part follows only as much of it as it shows. */
  runs: Source<FormRun>;
  /** The key of the field being edited. */
  active?: string;
  onActive: (key: string | undefined) => void;
  onChange: (key: string, entry: Entry) => void;
}

export const OpenFormContext = createContext<OpenForm | undefined>(undefined);

export const useOpenForm = (): OpenForm => use(OpenFormContext)!;
