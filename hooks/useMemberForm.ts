import { useEffect, useState } from 'react';
import { createStore, useStore } from 'zustand';
import type { Prefill } from '@/calculators/members/fromConcrete';
import { TEMPLATE_KEYS, type TemplateKey } from '@/calculators/members/types';
import { keepDraft, loadDraft } from '@/stores/drafts';
import type { Entries } from '@/types/measure';

const DRAFT = 'memberTemplates';

export interface MemberForm {
  template: TemplateKey;
  entries: Entries;
  choose: (template: TemplateKey) => void;
  change: (change: (entries: Entries) => Entries) => void;
}

/** One draft holds every template's entries, as `beam.width`, and the chosen template under `template`. */
function entriesOf(all: Entries, template: TemplateKey): Entries {
  const own = Object.entries(all).filter(([key]) => key.startsWith(`${template}.`));
  return Object.fromEntries(own.map(([key, entry]) => [key.slice(template.length + 1), entry]));
}

function changed(all: Entries, template: TemplateKey, change: (entries: Entries) => Entries): Entries {
  const others = Object.entries(all).filter(([key]) => !key.startsWith(`${template}.`));
  const own = Object.entries(change(entriesOf(all, template))).map(([key, entry]) => [`${template}.${key}`, entry]);
  return Object.fromEntries([...others, ...own]);
}

function prefilled(all: Entries, { templates, entries }: Prefill): Entries {
  const filled = templates.reduce((now, template) => changed(now, template, (own) => ({ ...own, ...entries })), all);
  return { ...filled, template: { text: templates[0] } };
}

/** Each template keeps what was last typed in it, since the next beam is much like the last. Undefined while it loads. */
export function useMemberForm(prefill?: Prefill): MemberForm | undefined {
  const [store] = useState(() => createStore<{ all?: Entries }>(() => ({})));
  const { all } = useStore(store);
  useEffect(() => {
    void loadDraft(DRAFT).then((draft) => {
      const kept = draft?.kind === 'form' ? draft.entries : {};
      store.setState({ all: prefill ? prefilled(kept, prefill) : kept });
    });
  }, [store, prefill]);

  if (!all) return undefined;
  const update = (change: (now: Entries) => Entries): void => {
    const entries = change(store.getState().all ?? all);
    store.setState({ all: entries });
    keepDraft(DRAFT, { kind: 'form', entries });
  };
  const template = TEMPLATE_KEYS.find((key) => key === all.template?.text) ?? TEMPLATE_KEYS[0];
  return {
    template,
    entries: entriesOf(all, template),
    choose: (text) => update((now) => ({ ...now, template: { text } })),
    change: (change) => update((now) => changed(now, template, change)),
  };
}
