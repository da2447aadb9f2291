import { type ReactNode, type SyntheticEvent, useLayoutEffect, useRef } from "react";
import { createPortal } from "react-dom";

import { DoubleTapGuard } from "./DoubleTapGuard";
import type { ModalLayerProps } from "./ModalLayer";
import { ThemeView } from "./ThemeView";

/** The `dialog` element makes the page behind it inert, and restores the focus when it closes. */
export function ModalLayer({ label, className, onClose, children }: ModalLayerProps): ReactNode {
  const dialogRef = useRef<HTMLDialogElement>(null);

  useLayoutEffect(() => {
    const dialog = dialogRef.current;
    dialog?.showModal();
    return () => dialog?.close();
  }, []);

  function handleCancel(event: SyntheticEvent): void {
    event.preventDefault();
    // React bubbles the event through portals, which would also close an enclosing sheet.
    event.stopPropagation();
    onClose();
  }

  return createPortal(
    <dialog
      ref={dialogRef}
      aria-label={label}
      onCancel={handleCancel}
      className="m-0 h-full max-h-none w-full max-w-none overflow-clip bg-transparent backdrop:bg-transparent"
    >
      <ThemeView className={`h-full ${className}`}>
        <div
          onClick={onClose}
          className="absolute inset-0 bg-black/50 motion-safe:animate-fade-in"
        />
        {children}
        <DoubleTapGuard />
      </ThemeView>
    </dialog>,
    document.body,
  );
}
