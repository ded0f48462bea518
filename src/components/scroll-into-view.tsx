import {
  createContext,
  type ReactElement,
  type ReactNode,
  type RefCallback,
  useContext,
  useRef,
  useState,
} from 'react';
import {
  AccessibilityInfo,
  type HostInstance,
  type ScrollView,
  type ScrollViewProps,
  View,
} from 'react-native';
import { spacing } from '../theme';

type Scroller = {
  /** Spread on the ScrollView. */
  scrollProps: ScrollViewProps & { ref: RefCallback<ScrollView> };
  scrollIntoView(view: HostInstance): Promise<void>;
};

function measureEdges(
  view: HostInstance,
): Promise<{ top: number; bottom: number }> {
  return new Promise((resolve) =>
    view.measureInWindow((_x, top, _width, height) =>
      resolve({ top, bottom: top + height }),
    ),
  );
}

function createScroller(): Scroller {
  let scrollView: ScrollView | null = null;
  let offset = 0;
  return {
    scrollProps: {
      ref(instance) {
        scrollView = instance;
      },
      onScroll({ nativeEvent }) {
        offset = nativeEvent.contentOffset.y;
      },
      scrollEventThrottle: 16,
    },
    async scrollIntoView(view) {
      const viewport = scrollView?.getNativeScrollRef();
      if (!viewport) return;
      const [inner, outer, isMotionReduced] = await Promise.all([
        measureEdges(view),
        measureEdges(viewport),
        AccessibilityInfo.isReduceMotionEnabled(),
      ]);
      // A view that is taller than the viewport stops with its top edge visible.
      const distance = Math.min(
        inner.bottom + spacing.xl - outer.bottom,
        inner.top - outer.top,
      );
      if (distance <= 0) return;
      scrollView?.scrollTo({
        y: offset + distance,
        animated: !isMotionReduced,
      });
    },
  };
}

export const ScrollerContext = createContext<Scroller | null>(null);

/** Provide the result through `ScrollerContext`, so that a `ScrollIntoView` can move this ScrollView. */
export function useScroller(): Scroller {
  return useState(createScroller)[0];
}

/** Scrolls down until `children` are visible, when they appear and when they grow. */
export function ScrollIntoView({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const scroller = useContext(ScrollerContext);
  const viewRef = useRef<View>(null);
  return (
    <View
      ref={viewRef}
      onLayout={() =>
        viewRef.current && scroller?.scrollIntoView(viewRef.current)
      }
    >
      {children}
    </View>
  );
}
