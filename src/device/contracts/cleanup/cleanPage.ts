import type { GrayImage } from "./grayImage";
import { flattenLighting } from "./lighting";
import { eraseRules } from "./rules";
import { straightenPage } from "./skew";

export const WORKING_LONG_SIDE_PX = 2400;

/** Turns a photo of a page into level, dark text on white. */
export function cleanPage(photo: GrayImage): GrayImage {
  return eraseRules(straightenPage(flattenLighting(photo)), 30);
}
