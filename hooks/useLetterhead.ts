import { useShallow } from 'zustand/react/shallow';
import { useSettings } from '@/stores/settings';
import type { Revision } from '@/types/quote';
import type { Settings } from '@/types/settings';

export const letterheadOf = ({ companyName, contactLines, footer, paper }: Settings): Revision['letterhead'] => ({
  companyName,
  contactLines,
  footer,
  paper,
});

export const useLetterhead = (): Revision['letterhead'] =>
  useSettings(useShallow(({ settings }) => letterheadOf(settings)));
