import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  type RefObject,
  useContext,
  useRef,
} from "react";
import { type ScrollView, useWindowDimensions, View, type ViewProps } from "react-native";
import { KeyboardController } from "react-native-keyboard-controller";

/** Room for the header or footer, and for the field above a message. */
const VISIBILITY_MARGIN = 150;

const RevealViewContext = createContext<((view: View) => void) | null>(null);

interface ScrollContentProps extends ViewProps {
  scrollViewRef: RefObject<Pick<ScrollView, "scrollTo"> | null>;
}

/** The only child of a scroll view. It scrolls to the topmost `ScrollIntoView` that appears in it. */
export function ScrollContent({ scrollViewRef, ...viewProps }: ScrollContentProps): ReactNode {
  const { height: windowHeight } = useWindowDimensions();
  const contentRef = useRef<View>(null);
  const requests = useRef<{ offset: number; isVisible: boolean }[]>([]);

  function scrollToTopmostRequest(): void {
    const [topmost] = requests.current
      .splice(0)
      .sort((first, second) => first.offset - second.offset);
    if (!topmost || topmost.isVisible) return;
    scrollViewRef.current?.scrollTo({ y: Math.max(0, topmost.offset - VISIBILITY_MARGIN) });
  }

  function revealView(view: View): void {
    const keyboardHeight = KeyboardController.isVisible() ? KeyboardController.state().height : 0;
    const maxVisibleY = windowHeight - keyboardHeight - VISIBILITY_MARGIN;
    contentRef.current?.measureInWindow((_contentX, contentY) => {
      view.measureInWindow((_viewX, viewY) => {
        const isVisible = viewY > VISIBILITY_MARGIN && viewY < maxVisibleY;
        requests.current.push({ offset: viewY - contentY, isVisible });
        requestAnimationFrame(scrollToTopmostRequest);
      });
    });
  }

  return (
    <RevealViewContext value={revealView}>
      <View ref={contentRef} collapsable={false} {...viewProps} />
    </RevealViewContext>
  );
}

/** Scrolls its children, such as an error message, into view when they appear. */
export function ScrollIntoView({ children }: PropsWithChildren): ReactNode {
  const revealView = useContext(RevealViewContext);
  const viewRef = useRef<View>(null);
  return (
    <View ref={viewRef} onLayout={() => viewRef.current && revealView?.(viewRef.current)}>
      {children}
    </View>
  );
}
