import { useEffect, useMemo, useState } from 'react';
import { createStore } from 'zustand';
import { TYPING_PAUSE_MS } from '@/constants/touch';
import { sourceOn, type Source } from '@/stores/source';
import { useSource } from './useSource';
import { useStableCallback } from './useStableCallback';

const typing = createStore(() => false);
let pause: ReturnType<typeof setTimeout> | undefined;

/** Releases every held value. A pause, a tap and leaving the field all do this. */
export function endTyping(): void {
  clearTimeout(pause);
  typing.setState(false);
}

/** Called for each key, before the key changes anything. */
export function keepTyping(): void {
  clearTimeout(pause);
  pause = setTimeout(endTyping, TYPING_PAUSE_MS);
  typing.setState(true);
}

/**
 * While keys are coming, gives `value` as it was before the first of them. Any other change shows at once.
 * It is for detail that a key need not draw. Nothing is saved or billed from a held value.
 */
export function useAfterTyping<T>(value: T): T {
  const [held, setHeld] = useState<{ value: T }>();
  const follow = useStableCallback((isTyping: boolean) => setHeld(isTyping ? { value } : undefined));
  useEffect(() => typing.subscribe(follow), [follow]);
  return held ? held.value : value;
}

function heldWhileTyping<T>(source: Source<T>): Source<T> {
  let held = source.get();
  return sourceOn([source, typing], () => (typing.getState() ? held : (held = source.get())));
}

/** The same for a source. A key then does not even draw the component that asks. */
export const useSourceAfterTyping = <T>(source: Source<T>): T =>
  useSource(useMemo(() => heldWhileTyping(source), [source]));
