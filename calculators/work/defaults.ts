import { entryOf } from '@/calculators/fields/read';
import type { Field } from '@/calculators/fields/types';
import type { Basis } from '@/types/basis';
import type { CalculatorState, Defaults, Inputs } from '@/types/calculation';
import type { Entries } from '@/types/measure';
import { isChanged } from './changed';
import { mapForms, ownBasis } from './kinds';

function untouched(fields: readonly Field[], entries: Entries, basis: Basis): Entries {
  const defaults: Entries = {};
  for (const field of fields) if (!entries[field.key]) defaults[field.key] = entryOf(field, entries, basis);
  return defaults;
}

/** What each untouched field now reads as, to be stored with the work. */
export function defaultsOf(inputs: Inputs): Defaults {
  const basis = ownBasis(inputs);
  const alike = new Map<string, Defaults[number]>();
  mapForms(inputs, (id, fields, typed) => {
    const entries = untouched(fields, typed, basis);
    const text = JSON.stringify(entries);
    if (!alike.has(text)) alike.set(text, { forms: [], entries });
    alike.get(text)!.forms.push(id);
    return typed;
  });
  return [...alike.values()];
}

type Stored = Inputs & { defaults: Defaults };

function withOldDefaults(stored: Stored): CalculatorState {
  const basis = ownBasis(stored);
  const byForm = new Map(stored.defaults.flatMap(({ forms, entries }) => forms.map((id) => [id, entries] as const)));
  let moved = false;
  const state = mapForms(stored, (id, fields, typed) => {
    const now = untouched(fields, typed, basis);
    const old = Object.entries(byForm.get(id) ?? {}).filter(([key, entry]) => now[key] && isChanged(now[key], entry));
    moved ||= old.length > 0;
    return old.length > 0 ? { ...typed, ...Object.fromEntries(old) } : typed;
  });
  return moved ? state : stored.state;
}

const opened = new WeakMap<CalculatorState, CalculatorState>();

/** Stored work as it opens. Where a default has changed since it was stored, the old one stands as if it were typed. */
export function openState(stored: Stored): CalculatorState {
  if (stored.defaults.length === 0) return stored.state;
  if (!opened.has(stored.state)) opened.set(stored.state, withOldDefaults(stored));
  return opened.get(stored.state)!;
}

function typedToRemember(inputs: Inputs): Entries {
  const typed: Entries = {};
  mapForms(inputs, (_, fields, entries) => {
    for (const { key, remember, isMoney } of fields)
      if (remember && entries[key]?.text.trim())
        typed[key] = isMoney ? { ...entries[key], unit: inputs.basis.currency } : entries[key];
    return entries;
  });
  return typed;
}

/** The choices that new work is to start with: those made since `before` in fields that are remembered. */
export function choicesToRemember(inputs: Inputs, before?: Inputs): Entries {
  const old = before ? typedToRemember(before) : {};
  return Object.fromEntries(Object.entries(typedToRemember(inputs)).filter(([key, now]) => isChanged(now, old[key])));
}
