import { JPEG_BYTES } from "@test/contractBuilders";

import type { RecognitionFailure } from "@/types/contractFile";
import {
  type CameraAccess,
  type CameraService,
  type DocumentReader,
  RecognitionError,
  type RecognitionOptions,
  type TextRecognizer,
} from "@/types/services/contracts";

const CONTRACT_TEXT = `Linden Studio
Pilates Class Pack Agreement

Classes purchased\t20 classes
Start date\tJanuary 7, 2027
Expiry date\tApril 6, 2027
Total price\t$560.00

A class must be cancelled at least 24 hours before it starts.

Unused classes are refunded less a 10% fee. A refund takes up to 14 days.`;

class FixedTextRecognizer implements TextRecognizer {
  text = CONTRACT_TEXT;
  /** Set it to make `recognize` reject. */
  failure?: RecognitionFailure;
  calls: ({ uri: string } & RecognitionOptions)[] = [];

  async recognize(uri: string, options?: RecognitionOptions) {
    this.calls.push({ uri, ...options });
    if (this.failure) throw new RecognitionError(this.failure);
    return this.text;
  }
}

class FixedDocumentReader implements DocumentReader {
  pageCount = 1;
  /** Set it to make `countPages` reject. */
  failure?: RecognitionFailure;
  openedUris: string[] = [];

  async countPages() {
    if (this.failure) throw new RecognitionError(this.failure);
    return this.pageCount;
  }

  async openPdf(uri: string) {
    this.openedUris.push(uri);
  }
}

class RecordingCamera implements CameraService {
  access: CameraAccess = "granted";
  settingsOpenCount = 0;
  /** Photos that were loaded and not yet released. */
  temporaryPhotoCount = 0;

  async requestAccess() {
    return this.access;
  }

  async hasAccess() {
    return this.access === "granted";
  }

  openSettings = async () => {
    this.settingsOpenCount += 1;
  };

  async loadPhoto(uri: string) {
    this.temporaryPhotoCount += 1;
    return {
      name: "photo.jpg",
      uri,
      sizeBytes: JPEG_BYTES.length,
      readBytes: async () => JPEG_BYTES,
      release: () => {
        this.temporaryPhotoCount -= 1;
      },
    };
  }
}

export function createContractStandIns() {
  return {
    textRecognizer: new FixedTextRecognizer(),
    documentReader: new FixedDocumentReader(),
    camera: new RecordingCamera(),
  };
}
