import { text } from '@/calculators/fields/build';
import type { TextField } from '@/calculators/fields/types';
import { LIMITS } from '@/constants/limits';
import type { Calculation, Inputs } from '@/types/calculation';
import type { Billing, Takeoff } from '@/types/takeoff';
import { defaultsOf, openState } from './defaults';
import { takeoffOf } from './kinds';

export const TITLE: TextField = text('title', 'Title', LIMITS.description, { optional: true });

export const NO_PLAN = 'This steel has no cutting plan now. Put that right under Cutting, or bill it by weight.';

const NOTHING: Billing = { key: '', label: '', lines: [] };

/** The way of billing that the user chose, or else the first. Steel billed in bars has none while it has no cutting plan. */
export function billingFor({ billings, bars }: Takeoff, key: string | undefined): Billing | undefined {
  const chosen = billings.find((billing) => billing.key === key);
  return chosen ?? (key === 'stock' && bars?.length ? undefined : (billings[0] ?? NOTHING));
}

export interface Placing extends Pick<Calculation, 'id' | 'projectId' | 'billingKey' | 'createdAt'> {
  /** The user's own. Without one, the title follows the sizes. */
  title?: string;
}

/** The calculation that saving this work stores. */
export function recordOf(inputs: Inputs, takeoff: Takeoff, { lines }: Billing, placing: Placing): Calculation {
  const { calculatorKey, state, basis } = inputs;
  const { id, title, createdAt } = placing;
  return {
    ...placing,
    calculatorKey,
    state,
    basis,
    defaults: defaultsOf(inputs),
    title: title || takeoff.title.slice(0, LIMITS.description),
    ownTitle: Boolean(title),
    summary: takeoff.summary,
    inputs: takeoff.inputs,
    outputs: takeoff.outputs,
    bars: takeoff.bars?.map((bar) => ({ ...bar, calculationId: id })),
    lines,
    measures: takeoff.measures ?? {},
    updatedAt: createdAt,
  };
}

export const copyOf = (calculation: Calculation, id: string, title: string, createdAt: string): Calculation => ({
  ...calculation,
  id,
  title,
  ownTitle: true,
  bars: calculation.bars?.map((bar) => ({ ...bar, calculationId: id })),
  createdAt,
});

const SAME_FIGURE = 1e-6;

/** Both results, where a saved calculation no longer works out as it was stored because a rule has been corrected. */
export function describeCorrection(saved: Calculation): string | undefined {
  const now = takeoffOf({ ...saved, state: openState(saved) });
  if (!now.ok) return `As saved: ${saved.summary}. By today’s rules it has no result.`;
  const moved = Object.entries(now.value.outputs).some(([key, { value }]) => {
    const was = saved.outputs[key]?.value ?? value;
    return Math.abs(was - value) > SAME_FIGURE * Math.abs(was);
  });
  return moved && now.value.summary !== saved.summary
    ? `As saved: ${saved.summary}. By today’s rules: ${now.value.summary}.`
    : undefined;
}
