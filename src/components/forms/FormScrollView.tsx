import {
  createContext,
  use,
  useCallback,
  useRef,
  type PropsWithChildren,
  type ReactNode,
  type RefObject,
} from 'react';
import { ScrollView, View, type LayoutChangeEvent } from 'react-native';
import { SPACING } from '../../theme/tokens';

type ScrollIntoView = (viewRef: RefObject<View | null>) => void;

const ScrollIntoViewContext = createContext<ScrollIntoView>(() => {});

/** Returns a function that scrolls a view into the enclosing `FormScrollView`, if there is one. */
export function useScrollIntoView(): ScrollIntoView {
  return use(ScrollIntoViewContext);
}

/** A scroll view that keeps the last requested field visible when the keyboard shrinks it. */
export function FormScrollView({ children }: PropsWithChildren): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewportRef = useRef({ offset: 0, height: 0 });
  const lastViewRef = useRef<RefObject<View | null>>(null);

  const scrollIntoView = useCallback<ScrollIntoView>(viewRef => {
    lastViewRef.current = viewRef;
    if (!viewRef.current || !contentRef.current || viewportRef.current.height === 0) {
      return;
    }
    viewRef.current.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const viewport = viewportRef.current;
      const minOffset = top + height + SPACING.lg - viewport.height;
      const maxOffset = top - SPACING.lg;
      // A field that is taller than the viewport shows its end, where the cursor usually is.
      scrollViewRef.current?.scrollTo({
        y: Math.max(0, minOffset, Math.min(viewport.offset, maxOffset)),
      });
    });
  }, []);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const hasShrunk = layout.height < viewportRef.current.height;
    viewportRef.current.height = layout.height;
    if (hasShrunk && lastViewRef.current) {
      scrollIntoView(lastViewRef.current);
    }
  }

  return (
    <ScrollIntoViewContext value={scrollIntoView}>
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onLayout={handleLayout}
        onScroll={({ nativeEvent }) => {
          viewportRef.current.offset = nativeEvent.contentOffset.y;
        }}
      >
        <View ref={contentRef} collapsable={false}>
          {children}
        </View>
      </ScrollView>
    </ScrollIntoViewContext>
  );
}
