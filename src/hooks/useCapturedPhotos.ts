import { useEffect, useRef, useState } from "react";

import type { PickedFile } from "@/types/services/files";

interface CapturedPhotos {
  photos: readonly PickedFile[];
  addPhoto(photo: PickedFile): void;
  removeLastPhoto(): void;
  /** Returns the photos and transfers their ownership to the caller. */
  detachPhotos(): PickedFile[];
}

/** Owns temporary photos, and releases those that are not detached when the component unmounts. */
export function useCapturedPhotos(): CapturedPhotos {
  const [photos, setPhotos] = useState<readonly PickedFile[]>([]);
  /** `undefined` while unmounted. */
  const ownedPhotos = useRef<PickedFile[]>(undefined);

  useEffect(() => {
    ownedPhotos.current = [];
    return () => {
      ownedPhotos.current?.forEach((photo) => photo.release());
      ownedPhotos.current = undefined;
    };
  }, []);

  return {
    photos,
    addPhoto(photo) {
      if (!ownedPhotos.current) return photo.release();
      ownedPhotos.current.push(photo);
      setPhotos([...ownedPhotos.current]);
    },
    removeLastPhoto() {
      ownedPhotos.current?.pop()?.release();
      setPhotos((current) => current.slice(0, -1));
    },
    detachPhotos: () => ownedPhotos.current?.splice(0) ?? [],
  };
}
