import { useState } from 'react';
import { readFields } from '@/calculators/fields/read';
import type { Field, Reading } from '@/calculators/fields/types';
import { editLine, keepFigures, lineDraft, lineFields, lineFigures } from '@/calculators/records/boqLine';
import type { ItemFigures } from '@/functions/billing/items';
import type { Entry } from '@/types/measure';
import { useBasis } from './useBasis';

export interface LineForm {
  fields: Field[];
  reading: Reading;
  /** The line as typed so far. */
  item: ItemFigures;
  edited: boolean;
  /** The line before its unit was changed, while its figures are converted from that. */
  convertedFrom?: ItemFigures;
  change: (key: string, entry: Entry) => void;
  replace: (item: ItemFigures) => void;
  keepFigures: () => void;
}

export function useLineDraft(initial: ItemFigures): LineForm {
  const basis = useBasis();
  const mark = basis.decimalMark;
  const [first] = useState(() => lineDraft(initial, mark));
  const [draft, setDraft] = useState(first);
  const fields = lineFields(draft, basis);
  const reading = readFields(fields, draft.entries, basis);
  return {
    fields,
    reading,
    item: lineFigures(draft, reading),
    edited: fields.some(({ key }) => draft.entries[key].text !== first.entries[key].text),
    convertedFrom: draft.converted ? draft.anchor : undefined,
    change: (key, entry) => setDraft((now) => editLine(now, key, entry, basis)),
    replace: (item) => setDraft(lineDraft(item, mark)),
    keepFigures: () => setDraft((now) => keepFigures(now, mark)),
  };
}
