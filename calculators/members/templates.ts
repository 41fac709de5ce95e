import { BEAM } from './beam';
import { COLUMN, ROUND_COLUMN } from './columns';
import { FOOTING, STRIP_FOOTING } from './footings';
import { SLAB } from './slab';
import type { MemberTemplate, TemplateKey } from './types';

export const TEMPLATES: Record<TemplateKey, MemberTemplate> = {
  footing: FOOTING,
  stripFooting: STRIP_FOOTING,
  column: COLUMN,
  roundColumn: ROUND_COLUMN,
  beam: BEAM,
  slab: SLAB,
};
