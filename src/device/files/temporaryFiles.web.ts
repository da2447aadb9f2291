/** A browser's picks and exports are in-memory blobs, so nothing is left on disk. */
export async function removeTemporaryFiles(): Promise<void> {}
