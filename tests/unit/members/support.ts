import { FRESH_BASIS } from '@/calculators/basis';
import { runTemplate } from '@/calculators/members/runTemplate';
import { TEMPLATES } from '@/calculators/members/templates';
import { scheduleRules } from '@/calculators/schedule/rules';

export const IMPERIAL = { ...FRESH_BASIS, unitSystem: 'imperial' };

export const typed = (texts) =>
  Object.fromEntries(Object.entries(texts).map(([key, text]) => [key, { text: String(text) }]));

export const run = (template, texts, settings = {}, basis = FRESH_BASIS) =>
  runTemplate(TEMPLATES[template], typed(texts), scheduleRules({ entries: typed(settings) }, basis), 'M1');

/** A length to a tenth of a millimetre, or to a hundredth of an inch. */
export const mm = (metres) => Math.round(metres * 1e4) / 10;
export const inches = (metres) => Math.round(metres / 0.000254) / 100;
