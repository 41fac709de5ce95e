import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Sheet } from '@/components/common/Sheet';
import { dismissToast } from '@/components/common/toast';
import { CompanyPrompt } from './CompanyPrompt';
import { ExportRows, type ExportRowsProps } from './ExportRows';

interface Props extends ExportRowsProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** Stands over the formats. */
  children?: ReactNode;
  /** Stands under them. */
  after?: ReactNode;
}

/** Offers each format that it is given a builder for. It stays open, so that a second format is one more tap. */
export function ExportSheet({ title, subtitle, onClose, children, after, ...rows }: Props): ReactElement {
  // The toast of the save that came before would cover a format.
  useEffect(() => dismissToast(), []);
  return (
    <Sheet title={title} subtitle={subtitle} onClose={onClose}>
      {children}
      <CompanyPrompt />
      <ExportRows {...rows} />
      {after}
    </Sheet>
  );
}
