import clamp from "lodash/clamp";
import { type PointerEvent, type ReactNode, useRef, useState } from "react";

import type { SwipeableProps } from "./Swipeable";
import { SWIPE_HINT_WIDTH, SWIPE_THRESHOLD, SwipeHint } from "./SwipeHint";

export { Fragment as GestureRoot } from "react";

const ACTIVATION_DISTANCE = 12;

/** Uses pointer events, which keeps Gesture Handler and Reanimated out of the web bundle. */
export function Swipeable({ leadingAction, trailingAction, children }: SwipeableProps): ReactNode {
  const startX = useRef<number>(undefined);
  const [offset, setOffset] = useState(0);
  const action = offset > 0 ? leadingAction : trailingAction;

  function handleMove(event: PointerEvent): void {
    if (startX.current === undefined || event.buttons === 0) return;
    const distance = event.clientX - startX.current;
    if (offset === 0 && Math.abs(distance) < ACTIVATION_DISTANCE) return;
    // Capturing retargets the final click, so that a swipe does not also press the row.
    event.currentTarget.setPointerCapture(event.pointerId);
    setOffset(clamp(distance, -SWIPE_HINT_WIDTH, SWIPE_HINT_WIDTH));
  }

  function resetSwipe(): void {
    startX.current = undefined;
    setOffset(0);
  }

  function handleRelease(): void {
    if (Math.abs(offset) >= SWIPE_THRESHOLD) action.onTrigger();
    resetSwipe();
  }

  return (
    <div
      className="relative touch-pan-y touch-pinch-zoom select-none"
      onPointerDown={(event) => (startX.current = event.clientX)}
      onPointerMove={handleMove}
      onPointerUp={handleRelease}
      onPointerCancel={resetSwipe}
    >
      {offset !== 0 && (
        <div className={`absolute inset-y-0 flex ${offset > 0 ? "left-0" : "right-0"}`}>
          <SwipeHint {...action} />
        </div>
      )}
      <div style={{ translate: offset === 0 ? undefined : `${offset}px` }}>{children}</div>
    </div>
  );
}
