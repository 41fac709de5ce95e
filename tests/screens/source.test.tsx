import { expect, it } from '@jest/globals';
import { act, renderHook } from '@testing-library/react-native';
import { createStore } from 'zustand';
import { endTyping, keepTyping, useSourceAfterTyping } from '@/hooks/useAfterTyping';
import { useSourcePart } from '@/hooks/useSource';
import { sourceOn } from '@/stores/source';

/** Gives the store, and all that the hook has returned. */
function follow(useHook) {
  const store = createStore(() => ({ length: '4', width: '3' }));
  const source = sourceOn([store], store.getState);
  const drawn = [];
  renderHook(() => drawn.push(useHook(source)));
  return { drawn, type: (typed) => act(() => store.setState(typed)) };
}

it('draws a part only when that part changes', () => {
  const { drawn, type } = follow((source) => useSourcePart(source, ({ width }) => ({ width })));
  type({ length: '45' });
  type({ width: '35' });
  expect(drawn).toEqual([{ width: '3' }, { width: '35' }]);
});

it('draws a part that is new all through once for each change, and not for ever', () => {
  const { drawn, type } = follow((source) => useSourcePart(source, ({ width }) => [{ width }]));
  type({ width: '35' });
  expect(drawn).toEqual([[{ width: '3' }], [{ width: '35' }]]);
});

it('holds detail through the keys, and shows any other change at once', () => {
  const { drawn, type } = follow((source) => useSourceAfterTyping(source).length);
  act(keepTyping);
  type({ length: '45' });
  type({ length: '456' });
  expect(drawn).toEqual(['4']);
  act(endTyping);
  type({ length: '7' });
  expect(drawn).toEqual(['4', '456', '7']);
});
