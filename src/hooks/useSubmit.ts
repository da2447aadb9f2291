import { useRef } from "react";
import type { FieldValues, UseFormReturn } from "react-hook-form";

/**
 * Returns the Save handler of `form`. `save` resolves to whether it succeeded. Presses are ignored
 * while it runs and after it succeeds, so a double tap saves once.
 */
export function useSubmit<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  save: (values: Output) => Promise<boolean>,
): () => Promise<void> {
  const isLocked = useRef(false);

  return async () => {
    if (isLocked.current) return;
    isLocked.current = true;
    let isSaved = false;
    try {
      await form.handleSubmit(async (values) => {
        isSaved = await save(values);
      })();
    } finally {
      isLocked.current = isSaved;
    }
  };
}
