import { useEffect } from "react";

import { useAppStore, useServices } from "@/context/AppContext";
import { startRecognitionQueue } from "@/store/recognitionQueue";

export function useRecognitionQueue(): void {
  const store = useAppStore();
  const services = useServices();
  useEffect(() => startRecognitionQueue(store, services), [services, store]);
}
