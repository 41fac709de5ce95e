import { createContext, useId, useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { create } from 'zustand';

export const InSheet = createContext(false);

interface SheetProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  children: ReactNode;
}

/** What SheetLayer draws, in the order of opening. */
export const useSheets = create<{ open: ReadonlyMap<string, SheetProps>; used: boolean }>(() => ({
  open: new Map(),
  used: false,
}));

const showSheet = (id: string, props: SheetProps): void =>
  useSheets.setState(({ open }) => ({ open: new Map(open).set(id, props), used: true }));

const removeSheet = (id: string): void =>
  useSheets.setState(({ open }) => ({ open: new Map([...open].filter(([other]) => other !== id)) }));

/**
 * Open for as long as it is rendered: `{open && <Sheet …>}`. Its content scrolls.
 * The content is drawn at the root of the app, so it navigates with `router` and not with a screen's hooks.
 */
export function Sheet(props: SheetProps): null {
  const id = useId();
  useLayoutEffect(() => showSheet(id, props), [id, props]);
  useLayoutEffect(() => () => removeSheet(id), [id]);
  return null;
}

/** Keeps a phone's screen reader off the screens while a sheet is open. `aria-modal` does that only in a browser. */
export function UnderSheets({ children }: { children: ReactNode }): ReactElement {
  const covered = useSheets(({ open }) => open.size > 0 && Platform.OS !== 'web');
  return (
    <View testID="screens" collapsable={false} aria-hidden={covered} className="flex-1">
      {children}
    </View>
  );
}
