import { type ReactNode, useRef } from "react";
import ReanimatedSwipeable, {
  type SwipeableMethods,
  SwipeDirection,
} from "react-native-gesture-handler/ReanimatedSwipeable";

import { SWIPE_THRESHOLD, type SwipeAction, SwipeHint } from "./SwipeHint";

export { GestureHandlerRootView as GestureRoot } from "react-native-gesture-handler";

export interface SwipeableProps {
  /** Triggered by a swipe to the right. */
  leadingAction: SwipeAction;
  /** Triggered by a swipe to the left. */
  trailingAction: SwipeAction;
  children: ReactNode;
}

/** Triggers an action when a swipe is released past the threshold, then springs back. */
export function Swipeable({ leadingAction, trailingAction, children }: SwipeableProps): ReactNode {
  const swipeableRef = useRef<SwipeableMethods>(null);

  function handleOpen(direction: SwipeDirection): void {
    swipeableRef.current?.close();
    (direction === SwipeDirection.RIGHT ? leadingAction : trailingAction).onTrigger();
  }

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      leftThreshold={SWIPE_THRESHOLD}
      rightThreshold={SWIPE_THRESHOLD}
      overshootLeft={false}
      overshootRight={false}
      renderLeftActions={() => <SwipeHint {...leadingAction} />}
      renderRightActions={() => <SwipeHint {...trailingAction} />}
      onSwipeableWillOpen={handleOpen}
    >
      {children}
    </ReanimatedSwipeable>
  );
}
