import type { ReactNode } from "react";
import { Text, type TextProps, View } from "react-native";

import { useFormatter } from "@/context/AppContext";

import { scaleValue, type ValueAxis } from "./axis";

const LABEL_HEIGHT = 16;
const DIGIT_WIDTH = 7;
const AXIS_GAP = 8;

/** Text inside a plot. Its size is fixed, like the plot's, so each chart also has scalable text. */
export function ChartLabel({ className = "", ...props }: TextProps): ReactNode {
  return (
    <Text
      allowFontScaling={false}
      className={`font-emphasis text-[11px] leading-[16px] text-quiet ${className}`}
      {...props}
    />
  );
}

interface Props {
  /** The text alternative of the whole chart. */
  description: string;
  axis: ValueAxis;
  plotHeight: number;
  testID: string;
  /** The plot, followed by the labels of the horizontal axis. */
  children: ReactNode;
}

/** Draws the value axis and its grid lines behind `children`. */
export function ChartFrame({ description, axis, plotHeight, testID, children }: Props): ReactNode {
  const { formatCount } = useFormatter();
  const labelLength = Math.max(...axis.ticks.map((tick) => formatCount(tick).length));
  const axisWidth = labelLength * DIGIT_WIDTH + AXIS_GAP;

  return (
    <View
      accessible
      role="img"
      aria-label={description}
      testID={testID}
      style={{ marginTop: LABEL_HEIGHT }}
    >
      {axis.ticks.map((tick) => (
        <View
          key={tick}
          className="absolute inset-x-0 flex-row items-center"
          style={{ top: plotHeight - scaleValue(axis, tick, plotHeight) - LABEL_HEIGHT / 2 }}
        >
          <ChartLabel className="pr-[6px] text-right" style={{ width: axisWidth }}>
            {formatCount(tick)}
          </ChartLabel>
          <View className={`h-px flex-1 ${tick === 0 ? "bg-outline" : "bg-well"}`} />
        </View>
      ))}
      <View style={{ marginLeft: axisWidth }}>{children}</View>
    </View>
  );
}
