import { useAppStore, useServices } from "@/context/AppContext";
import type { PassInput } from "@/ledger/passes/passUpdates";
import { addPass, type AddPassOptions } from "@/store/passActions";

import { useWrite } from "./useWrite";

/** Returns a function that resolves to the new pass's id, or `undefined` if the write failed. */
export function usePassCreation(): (
  input: PassInput,
  options?: AddPassOptions,
) => Promise<string | undefined> {
  const store = useAppStore();
  const { fileStore } = useServices();
  const runWrite = useWrite();

  return async (input, options) => {
    let passId: string | undefined;
    await runWrite(async () => {
      passId = await addPass(store, fileStore, input, options);
    });
    return passId;
  };
}
