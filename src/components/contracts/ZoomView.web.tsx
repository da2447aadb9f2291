import { type ReactNode, type UIEvent, useLayoutEffect, useRef } from "react";

import type { ZoomViewProps } from "./ZoomView";

/** Scrolls enlarged content and leaves pinching to the browser, so Reanimated is not bundled. */
export function ZoomView({ zoom, children }: ZoomViewProps): ReactNode {
  const scrollerRef = useRef<HTMLDivElement>(null);
  /** The point at the middle of the view, as fractions of the content's size. */
  const center = useRef({ x: 0.5, y: 0.5 });

  useLayoutEffect(() => {
    const scroller = scrollerRef.current;
    scroller?.scrollTo(
      scroller.clientWidth * (center.current.x * zoom - 0.5),
      scroller.clientHeight * (center.current.y * zoom - 0.5),
    );
  }, [zoom]);

  function handleScroll({ currentTarget: scroller }: UIEvent): void {
    center.current = {
      x: (scroller.scrollLeft / scroller.clientWidth + 0.5) / zoom,
      y: (scroller.scrollTop / scroller.clientHeight + 0.5) / zoom,
    };
  }

  return (
    <div
      ref={scrollerRef}
      tabIndex={0}
      onScroll={handleScroll}
      className="absolute inset-0 overflow-auto !-outline-offset-2"
    >
      <div
        className="relative flex flex-col overflow-hidden"
        style={{ width: `${100 * zoom}%`, height: `${100 * zoom}%` }}
      >
        {children}
      </div>
    </div>
  );
}
