import { type ReactNode, useState } from "react";
import { View } from "react-native";
import Svg, { Circle, Path, Rect } from "react-native-svg";

import { type ColorToken, usePalette } from "@/hooks/usePalette";
import type { BalanceTimeline, TimelinePoint } from "@/ledger/reports/balanceTimeline";

import { scaleValue, type ValueAxis } from "./axis";

/** The canvas extends this far beyond the plot, so that strokes on its edge are not clipped. */
const OVERFLOW = 6;

interface Props {
  timeline: BalanceTimeline;
  axis: ValueAxis;
  height: number;
  projectionColor: ColorToken;
}

/** The lines of the balance chart. They are drawn after layout, so they never delay the screen. */
export function BalancePlot(props: Props): ReactNode {
  const [width, setWidth] = useState(0);
  return (
    <View
      testID="balance-plot"
      style={{ height: props.height }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && <PlotCanvas {...props} width={width} />}
    </View>
  );
}

function PlotCanvas({
  timeline: { dayCount, history, projection, holdSpans },
  axis,
  width,
  height,
  projectionColor,
}: Props & { width: number }): ReactNode {
  const palette = usePalette();
  const getX = (dayIndex: number): number => OVERFLOW + (dayIndex / dayCount) * width;
  const getY = (count: number): number => OVERFLOW + height - scaleValue(axis, count, height);
  const toPosition = ({ dayIndex, count }: TimelinePoint): string =>
    `${getX(dayIndex)} ${getY(count)}`;

  const current = history.at(-1);
  const historyPath = history
    .map((point, index) =>
      index === 0 ? `M${toPosition(point)}` : `H${getX(point.dayIndex)}V${getY(point.count)}`,
    )
    .join("");

  return (
    <Svg
      width={width + 2 * OVERFLOW}
      height={height + 2 * OVERFLOW}
      style={{ position: "absolute", left: -OVERFLOW, top: -OVERFLOW }}
    >
      {holdSpans.map(({ startIndex, endIndex }, index) => (
        <Rect
          key={index}
          x={getX(startIndex)}
          y={OVERFLOW}
          width={getX(endIndex) - getX(startIndex)}
          height={height}
          fill={palette.divider}
          fillOpacity={0.6}
        />
      ))}
      <Path d={`${historyPath}V${getY(0)}H${getX(0)}Z`} fill={palette.strong} fillOpacity={0.07} />
      <Path
        d={historyPath}
        fill="none"
        stroke={palette.strong}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      {current && projection.length > 0 && (
        <Path
          d={`M${[current, ...projection].map(toPosition).join("L")}`}
          fill="none"
          stroke={palette[projectionColor]}
          strokeWidth={2}
          strokeDasharray="4 3"
        />
      )}
      {current && (
        <Circle
          cx={getX(current.dayIndex)}
          cy={getY(current.count)}
          r={4}
          fill={palette.strong}
          stroke={palette.card}
          strokeWidth={1.5}
        />
      )}
    </Svg>
  );
}
