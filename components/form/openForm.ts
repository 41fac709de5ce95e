import { createContext, use } from 'react';
import type { FormRun } from '@/calculators/runForm';
import type { FormCalculator } from '@/calculators/types';
import type { Work } from '@/hooks/useWork';
import type { FormState } from '@/types/form';
import type { Entry } from '@/types/measure';

interface OpenForm {
  calculator: FormCalculator;
  work: Work<FormState>;
  run: FormRun;
  /** The key of the field being edited. */
  active?: string;
  onActive: (key: string | undefined) => void;
  onChange: (key: string, entry: Entry) => void;
}

/** Carries each key past the screen's frame and scroll view, to the parts that show it. */
export const OpenFormContext = createContext<OpenForm | undefined>(undefined);

export const useOpenForm = (): OpenForm => use(OpenFormContext)!;
