import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetModalProvider,
  BottomSheetScrollView,
  useBottomSheet,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useLayoutEffect, useRef, useState, type ReactElement } from 'react';
import { BackHandler, Keyboard, Platform, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useShallow } from 'zustand/react/shallow';
import { colors, radii } from '@/constants/theme';
import { useStableCallback } from '@/hooks/useStableCallback';
import { IconButton } from './Button';
import { Pressable } from './Pressable';
import { InSheet, useSheets } from './Sheet';
import { Text } from './Text';

/** Unless told which way it drags, the sheet takes a sideways drag from the chips in it. */
const DRAG_SLOP: [number, number] = [-8, 8];
const WIDEST = 560;
const SURFACE = { backgroundColor: colors.card, borderTopLeftRadius: radii.xl, borderTopRightRadius: radii.xl };

/** A browser would scroll the sheet's frame to a field that takes the focus while the sheet is still rising. */
const FRAME: object = Platform.OS === 'web' ? { overflowX: 'clip', overflowY: 'clip' } : {};

// The library's own parts announce themselves as sliders, and would hide the content from a screen reader.
function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  const { close } = useBottomSheet();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      pressBehavior="none"
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
    >
      <Pressable testID="backdrop" aria-hidden tabIndex={-1} onPress={() => close()} className="flex-1" />
    </BottomSheetBackdrop>
  );
}
const Surface = ({ style }: BottomSheetBackgroundProps): ReactElement => (
  <View style={[style, SURFACE, { pointerEvents: 'none' }]} />
);
const Handle = (): ReactElement => <View className="my-2 h-1 w-10 self-center rounded-full bg-fieldLine" />;

/**
 * It reads the store by itself, since the library would hand it new children a moment late, and a field in them would
 * lose its caret. While the sheet sinks, it keeps what it last showed.
 */
function Content({ id, onClose }: { id: string; onClose: () => void }): ReactElement | null {
  const { bottom } = useSafeAreaInsets();
  const open = useSheets((sheets) => sheets.open.get(id));
  const [shown, setShown] = useState(open);
  if (open && open !== shown) setShown(open);
  if (!shown) return null;
  const { title, subtitle, children } = shown;
  return (
    <View
      role="dialog"
      aria-label={title}
      aria-modal
      onAccessibilityEscape={onClose}
      className="gap-3 px-4"
      style={{ paddingBottom: bottom + 16 }}
    >
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Text role="heading" variant="title" numberOfLines={2}>
            {title}
          </Text>
          {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
        </View>
        <IconButton icon="close" label="Close" onPress={onClose} />
      </View>
      <InSheet value>{children}</InSheet>
    </View>
  );
}

function Panel({ id }: { id: string }): ReactElement {
  const sheet = useRef<BottomSheetModal>(null);
  const rendered = useRef(true);
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  // The library also reports the dismissal that follows unmounting, which would close the next sheet.
  const close = useStableCallback(() => rendered.current && useSheets.getState().open.get(id)?.onClose());

  useLayoutEffect(() => {
    const modal = sheet.current;
    rendered.current = true;
    Keyboard.dismiss();
    modal?.present();
    const back =
      Platform.OS === 'android' ? BackHandler.addEventListener('hardwareBackPress', () => (close(), true)) : undefined;
    return () => {
      rendered.current = false;
      back?.remove();
      // Unmounted before it has begun to open, the library would leave its content on the screen.
      modal?.dismiss();
    };
  }, [close]);

  return (
    <BottomSheetModal
      ref={sheet}
      onDismiss={close}
      stackBehavior="push"
      topInset={insets.top}
      maxDynamicContentSize={height - insets.top - 24}
      keyboardBlurBehavior="restore"
      enableContentPanningGesture={Platform.OS !== 'web'}
      activeOffsetY={DRAG_SLOP}
      failOffsetX={DRAG_SLOP}
      style={{ marginHorizontal: Math.max(0, (width - WIDEST) / 2) }}
      containerStyle={FRAME}
      backdropComponent={Backdrop}
      backgroundComponent={Surface}
      handleComponent={Handle}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <Content id={id} onClose={close} />
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

function OpenSheets(): ReactElement {
  const ids = useSheets(useShallow(({ open }) => [...open.keys()]));
  return (
    <BottomSheetModalProvider>
      {ids.map((id) => (
        <Panel key={id} id={id} />
      ))}
    </BottomSheetModalProvider>
  );
}

/** Draws the open sheets, over the screens. The library is not loaded until the first one. */
export const SheetLayer = (): ReactElement | null => (useSheets(({ used }) => used) ? <OpenSheets /> : null);
