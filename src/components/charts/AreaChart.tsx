import {computeSeriesChange, type ValuePoint} from '@mintgauge/core';
import {type ReactElement, useId, useMemo, useState} from 'react';
import {View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import Svg, {
  Circle,
  Defs,
  Line,
  LinearGradient,
  Path,
  Stop,
} from 'react-native-svg';
import {useAppTheme} from '../../theme';
import {getChangeTone} from '../pricing/priceText';
import {
  CHART_INSET,
  computeChartGeometry,
  findNearestIndex,
} from './chartGeometry';
import {describeChart} from './chartText';

/** With more points, markers would hide the line. */
const MAX_MARKER_COUNT = 12;
/** The movement that decides between reading the chart and scrolling the screen. */
const DRAG_THRESHOLD = 8;

interface AreaChartProps {
  title: string;
  /** At least one, in ascending time. */
  points: readonly ValuePoint[];
  height: number;
  selectedIndex: number | null;
  /** Receives the point under the finger, and null on release. */
  onSelect: (index: number | null) => void;
}

export function AreaChart({
  title,
  points,
  height,
  selectedIndex,
  onSelect,
}: AreaChartProps): ReactElement {
  const {colors} = useAppTheme();
  const gradientId = useId();
  const [width, setWidth] = useState(0);
  const {positions, linePath, areaPath} = useMemo(
    () => computeChartGeometry(points, width, height),
    [points, width, height],
  );
  const selectPoint = ({x}: {x: number}): void =>
    onSelect(findNearestIndex(positions, x));
  const drag = usePanGesture({
    disableReanimated: true,
    activeOffsetX: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    failOffsetY: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    onBegin: selectPoint,
    onUpdate: selectPoint,
    onFinalize: () => onSelect(null),
  });
  const color = colors[getChangeTone(computeSeriesChange(points).amountCents)];
  const [cursorX, cursorY] =
    positions[selectedIndex ?? -1] ?? positions[positions.length - 1];
  const guideProps = {stroke: colors.outline, strokeDasharray: '3 4'};

  return (
    <GestureDetector gesture={drag} touchAction="pan-y">
      <View
        accessible
        role="img"
        aria-label={describeChart(title, points)}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}
        style={{height}}>
        {width > 0 && (
          <Svg width="100%" height={height}>
            <Defs>
              <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
                <Stop offset="0" stopColor={color} stopOpacity={0.28} />
                <Stop offset="1" stopColor={color} stopOpacity={0.02} />
              </LinearGradient>
            </Defs>
            <Path d={areaPath} fill={`url(#${gradientId})`} />
            <Path
              d={linePath}
              fill="none"
              stroke={color}
              strokeWidth={2}
              strokeLinecap="round"
            />
            {points.length === 1 && (
              <Line
                x1={0}
                x2={width}
                y1={cursorY}
                y2={cursorY}
                {...guideProps}
              />
            )}
            {selectedIndex !== null && (
              <Line
                x1={cursorX}
                x2={cursorX}
                y1={0}
                y2={height}
                {...guideProps}
              />
            )}
            {points.length <= MAX_MARKER_COUNT &&
              positions.map(([x, y], index) => (
                <Circle
                  key={index}
                  testID="chart-point"
                  cx={x}
                  cy={y}
                  r={3}
                  fill={color}
                />
              ))}
            <Circle
              cx={cursorX}
              cy={cursorY}
              r={CHART_INSET - 1.5}
              fill={color}
              stroke={colors.surface}
              strokeWidth={2}
            />
          </Svg>
        )}
      </View>
    </GestureDetector>
  );
}
