import type { ReactElement, ReactNode, Ref } from 'react';
import { useWindowDimensions, View, type ScrollViewProps, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from './keyboard';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { WIDE_SCREEN } from '@/constants/theme';
import { KeyBar } from './KeyBar';

const WIDEST = 960;
const GUTTER = 12;
const CENTRED: ViewStyle = { width: '100%', maxWidth: WIDEST, alignSelf: 'center' };

/** The content style of a screen's scrolling body. Give it to a FlatList that takes ScrollBody's place. */
export const BODY: ViewStyle = { ...CENTRED, flexGrow: 1, gap: GUTTER, padding: GUTTER, paddingBottom: 24 };

interface Props {
  /** A StackHeader, or a TabHeader with `overTabs`. */
  header: ReactNode;
  /** The tab bar shows under this screen, and keeps it clear of the home bar. */
  overTabs?: boolean;
  /** Stays in sight under the header, above the keyboard. */
  pinned?: ReactNode;
  /** Buttons in a row, within reach of the thumb. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({ header, overTabs, pinned, footer, children }: Props): ReactElement {
  const { bottom, left, right } = useSafeAreaInsets();
  const clear = overTabs ? 0 : bottom;
  return (
    <View className="flex-1 bg-page" style={{ paddingLeft: left, paddingRight: right }}>
      {header}
      {pinned && (
        <View className="gap-2 px-3 pb-1 pt-2" style={CENTRED}>
          {pinned}
        </View>
      )}
      <View className="flex-1">{children}</View>
      <KeyBar />
      {footer ? (
        <View className="border-t border-line bg-card" style={{ paddingBottom: clear }}>
          <View className="flex-row gap-3 px-3 py-2" style={CENTRED}>
            {footer}
          </View>
        </View>
      ) : (
        <View style={{ height: clear }} />
      )}
    </View>
  );
}

/** Room under the focused field for its message with a cure, and for the extra keys. */
const FIELD_CLEARANCE = 108;

/** Scrolls, and keeps the focused field above the keyboard. It also serves as a FlatList's `renderScrollComponent`. */
export function ScrollBody(props: ScrollViewProps & { ref?: Ref<KeyboardAwareScrollViewRef> }): ReactElement {
  return (
    <KeyboardAwareScrollView
      bottomOffset={FIELD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={BODY}
      {...props}
    />
  );
}

export const useIsWide = (): boolean => useWindowDimensions().width >= WIDE_SCREEN;

/** The width of one of the Columns, known before they are laid out. */
export function useColumnWidth(): number {
  const { left, right } = useSafeAreaInsets();
  const body = Math.min(WIDEST, useWindowDimensions().width - left - right) - 2 * GUTTER;
  return useIsWide() ? (body - GUTTER) / 2 : body;
}

/** Inputs over results on a phone, and side by side on a tablet. */
export function Columns({ inputs, results }: { inputs: ReactNode; results: ReactNode }): ReactElement {
  const wide = useIsWide();
  const column = wide ? 'flex-1 gap-3' : 'gap-3';
  return (
    <View className={wide ? 'flex-row items-start gap-3' : 'gap-3'}>
      <View className={column}>{inputs}</View>
      <View className={column}>{results}</View>
    </View>
  );
}
