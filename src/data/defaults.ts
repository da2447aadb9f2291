import type { AppData } from "@/types/appData";
import type { Settings } from "@/types/settings";

export const DEFAULT_SETTINGS: Settings = {
  startOffsetMin: 60,
  deadlineOffsetMin: 180,
  morningEnabled: false,
  morningTime: "07:30",
  expiryEnabled: true,
};

export const EMPTY_APP_DATA: AppData = { ledgers: new Map(), settings: DEFAULT_SETTINGS };

export const DEFAULT_START_TIME = "19:00";
export const DEFAULT_DURATION_MIN = 50;
export const DEFAULT_CURRENCY = "USD";
