import { useState } from 'react';
import { readLine, redraft, type LineDraft, type LineForm } from '@/calculators/records/boqLine';
import { priceLine, type PriceChoices, type PricedLine } from '@/calculators/records/pricedLine';
import type { ItemFigures } from '@/functions/billing/items';
import { newId } from '@/functions/newId';
import { useMaterials } from '@/stores/materials';
import type { Entry } from '@/types/measure';
import type { Project } from '@/types/project';
import { useBasis } from './useBasis';

export interface LineEditing extends LineForm {
  /** The line before a unit or a number was typed over it. */
  base: ItemFigures;
  line: PricedLine;
  edited: boolean;
  change: (key: string, entry: Entry) => void;
  choose: (choices: PriceChoices) => void;
  /** Goes on from another line, such as this one at a material's price. */
  replace: (item: ItemFigures, choices?: PriceChoices) => void;
  keepFigures: () => void;
  place: (place: Pick<ItemFigures, 'sectionId' | 'exempt'>) => void;
}

export function useLineDraft(project: Project, id: string, initial: ItemFigures): LineEditing {
  const basis = useBasis();
  const materials = useMaterials((store) => store.materials);
  const [materialId] = useState(newId);
  const [first] = useState<LineDraft>({ base: initial, typed: {} });
  const [draft, setDraft] = useState(first);
  const [choices, setChoices] = useState<PriceChoices>();
  const form = readLine(draft, { ...basis, currency: project.currency });
  const isRetyped = form.fields.some(({ key, initial: text }) => draft.typed[key] && draft.typed[key].text !== text);
  return {
    ...form,
    base: draft.base,
    line: priceLine(project, id, form.item, choices ?? {}, materials, materialId),
    edited: isRetyped || draft.base !== first.base || choices !== undefined,
    change: (key, { text }) =>
      setDraft(({ base, typed, keepsFigures }) => ({
        base,
        typed: { ...typed, [key]: { text } },
        keepsFigures: keepsFigures && !(key === 'unit' && text === base.unit),
      })),
    choose: (chosen) => setChoices({ ...choices, ...chosen }),
    replace: (item, chosen) => {
      setDraft(redraft(draft, form.item, item));
      setChoices({ reach: choices?.reach, ...chosen });
    },
    keepFigures: () => setDraft({ ...draft, keepsFigures: true }),
    place: (place) => setDraft({ ...draft, base: { ...draft.base, ...place } }),
  };
}
