import { useEffect, useState } from "react";

import { useServices } from "@/context/AppContext";

/** Returns false until the first idle period after mount, and true from then on. */
export function useIsIdle(): boolean {
  const { waitForIdle } = useServices();
  const [isIdle, setIsIdle] = useState(false);
  useEffect(() => void waitForIdle().then(() => setIsIdle(true)), [waitForIdle]);
  return isIdle;
}
