import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import {
  createContext,
  use,
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Animated, {
  clamp,
  useAnimatedReaction,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useIsTyping } from '../forms/keyboard';

// The header lies above a list that is padded by the header's height, and follows the list's scroll
// offset until only its pinned part is visible.

interface HeaderLayout {
  scrollOffset: SharedValue<number> | null;
  bannerHeight: number;
  totalHeight: number;
}

const HeaderContext = createContext<HeaderLayout>({
  scrollOffset: null,
  bannerHeight: 0,
  totalHeight: 0,
});

// `createAnimatedComponent` drops the item type parameter.
const AnimatedFlashList = Animated.createAnimatedComponent(
  FlashList,
) as unknown as typeof FlashList;

/** Moves up with the list, by at most `maxTravel`. */
function HeaderLayer({ maxTravel, style, ...props }: ViewProps & { maxTravel: number }): ReactNode {
  const { scrollOffset } = use(HeaderContext);
  const translation = useAnimatedStyle(() => ({
    transform: [{ translateY: -clamp(scrollOffset?.get() ?? 0, 0, maxTravel) }],
  }));
  return <Animated.View style={[styles.layer, style, translation]} {...props} />;
}

/** Starts `listOffset` into the list's content, and stays below the header once it reaches it. */
export function PinnedOverList({
  listOffset,
  ...props
}: ViewProps & { listOffset: number }): ReactNode {
  const { bannerHeight, totalHeight } = use(HeaderContext);
  return (
    <HeaderLayer
      maxTravel={bannerHeight + listOffset}
      style={{ top: totalHeight + listOffset }}
      {...props}
    />
  );
}

/** Keeps content that does not scroll clear of the header. */
export function BelowHeader({ children }: PropsWithChildren): ReactNode {
  return (
    <View style={[styles.container, { paddingTop: use(HeaderContext).totalHeight }]}>
      {children}
    </View>
  );
}

interface ScrollingListProps<Item> extends FlashListProps<Item> {
  header?: ReactNode;
  /** The index of the item to keep above the keyboard. */
  focusedIndex?: number;
  /** The index of an item to scroll to. `onRevealed` is called when the scrolling has started. */
  revealedIndex?: number;
  onRevealed?(): void;
}

/** The app's virtualised list. Inside a `CollapsingHeader`, scrolling it collapses the header. */
export function ScrollingList<Item>({
  header,
  focusedIndex,
  revealedIndex,
  onRevealed,
  ...props
}: ScrollingListProps<Item>): ReactNode {
  const { scrollOffset, totalHeight } = use(HeaderContext);
  const listRef = useRef<FlashListRef<Item>>(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const isTyping = useIsTyping();
  const handleScroll = useAnimatedScrollHandler(event => scrollOffset?.set(event.contentOffset.y));

  useEffect(() => () => scrollOffset?.set(0), [scrollOffset]);

  useEffect(() => {
    if (isTyping && focusedIndex !== undefined) {
      void listRef.current?.scrollToIndex({
        index: focusedIndex,
        viewPosition: 0.5,
        animated: true,
      });
    } else if (isTyping) {
      // The input is in `header`, which would slide under the tabs when the banner hides.
      listRef.current?.scrollToTop();
    }
  }, [isTyping, focusedIndex]);

  const revealItem = useEffectEvent((index: number) => {
    void listRef.current?.scrollToIndex({ index, viewPosition: 0.5, animated: true });
    onRevealed?.();
  });
  useEffect(() => {
    if (isLoaded && revealedIndex !== undefined) {
      revealItem(revealedIndex);
    }
  }, [isLoaded, revealedIndex]);

  return (
    <AnimatedFlashList
      ref={listRef}
      ListHeaderComponent={<View style={{ paddingTop: totalHeight }}>{header}</View>}
      // With the default, a row that is added at the top would be scrolled out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      onScroll={handleScroll}
      onLoad={() => setIsLoaded(true)}
      {...props}
    />
  );
}

interface CollapsingHeaderProps {
  /** Scrolls away, and is hidden while the keyboard needs the space. */
  banner?: ReactNode;
  /** Stays at the top. */
  pinned?: ReactNode;
  /** Called when most of the banner leaves the screen or returns. */
  onCollapsedChange?(isCollapsed: boolean): void;
}

export function CollapsingHeader({
  banner,
  pinned,
  onCollapsedChange,
  children,
}: PropsWithChildren<CollapsingHeaderProps>): ReactNode {
  const scrollOffset = useSharedValue(0);
  const [bannerHeight, setBannerHeight] = useState(0);
  const [pinnedHeight, setPinnedHeight] = useState(0);
  const layout = useMemo(
    () => ({ scrollOffset, bannerHeight, totalHeight: bannerHeight + pinnedHeight }),
    [scrollOffset, bannerHeight, pinnedHeight],
  );

  const isTyping = useIsTyping();
  const hasBanner = !isTyping && banner !== undefined;

  useAnimatedReaction(
    () => !hasBanner || scrollOffset.get() > bannerHeight / 2,
    (isCollapsed, wasCollapsed) => {
      if (onCollapsedChange && isCollapsed !== wasCollapsed) {
        scheduleOnRN(onCollapsedChange, isCollapsed);
      }
    },
  );

  return (
    <HeaderContext value={layout}>
      <View style={styles.container}>
        <HeaderLayer maxTravel={bannerHeight}>
          <View
            style={styles.passThrough}
            onLayout={event => setBannerHeight(event.nativeEvent.layout.height)}
          >
            {hasBanner && banner}
          </View>
          <View onLayout={event => setPinnedHeight(event.nativeEvent.layout.height)}>{pinned}</View>
        </HeaderLayer>
        {children}
      </View>
    </HeaderContext>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  layer: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1, pointerEvents: 'box-none' },
  // A drag that starts on the banner reaches the list beneath it.
  passThrough: { pointerEvents: 'box-none' },
});
