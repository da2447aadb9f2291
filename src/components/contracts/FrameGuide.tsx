import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";

/** The four corners of an A4 page, in millimeters. */
const CORNERS_PATH = "M0 30V0H30 M180 0H210V30 M210 267V297H180 M30 297H0V267";

/** Page corners over the camera preview. The dark outline keeps them visible on white paper. */
export function FrameGuide(): ReactNode {
  return (
    <View aria-hidden testID="frame-guide" className="pointer-events-none absolute inset-3">
      <Svg
        width="100%"
        height="100%"
        viewBox="-4 -4 218 305"
        fill="none"
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path d={CORNERS_PATH} stroke="black" strokeOpacity={0.5} strokeWidth={3.5} />
        <Path d={CORNERS_PATH} stroke="white" strokeWidth={2} />
      </Svg>
    </View>
  );
}
