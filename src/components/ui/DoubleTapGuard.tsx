import { type ReactNode, useEffect, useState } from "react";
import { Pressable } from "react-native";

const DOUBLE_TAP_MS = 300;

/**
 * Covers its parent and absorbs taps for a moment after it mounts. Otherwise the second tap of a
 * double tap would press whatever the first one moved under the finger, such as Undo or another row.
 */
export function DoubleTapGuard(): ReactNode {
  const [isActive, setIsActive] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);

  return isActive && <Pressable accessible={false} className="absolute inset-0 z-20" />;
}
