import * as v from "valibot";

const namesSchema = v.array(v.string());

/** What could not be repaired. Its keys and files are kept until the user discards them. */
export const storageDamageSchema = v.object({
  /** Passes with no readable revision. */
  unreadablePassIds: namesSchema,
  /** Passes that were opened at an earlier revision than their last. */
  outdatedPassIds: namesSchema,
  retainedKeys: namesSchema,
  retainedFileNames: namesSchema,
});
export type StorageDamage = v.InferOutput<typeof storageDamageSchema>;
