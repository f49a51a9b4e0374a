import { useId, type ReactNode } from 'react';
import Svg, { Defs, G, Line, Path, Pattern, Rect } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';
import { PLOT_HEIGHT, type ColumnGeometry, type ValueAxis } from './columnGeometry';

interface Props {
  geometry: ColumnGeometry;
  width: number;
  /** Room above the top tick. */
  headroom: number;
  /** Where the forecast starts. */
  forecastX: number;
  axis: ValueAxis;
  /** 0 draws no line. */
  income: number;
  colourOf: (key: string) => string;
}

/** The timeline's drawing. Its labels and tap targets lie over it. */
export function ColumnPlot({
  geometry,
  width,
  headroom,
  forecastX,
  axis,
  income,
  colourOf,
}: Props): ReactNode {
  const { theme } = useUnistyles();
  const hatch = `hatch${useId().replace(/\W/g, '')}`;
  const incomeLine = `M${forecastX},${axis.yOf(income)}H${width}`;
  return (
    <Svg width={width} height={headroom + PLOT_HEIGHT + 1} aria-hidden>
      <Defs>
        <Pattern id={hatch} width={7} height={7} patternUnits="userSpaceOnUse">
          <Path d="M-1,1l2,-2M0,7l7,-7M6,8l2,-2" stroke={theme.ground} strokeWidth={1} strokeOpacity={0.55} />
        </Pattern>
      </Defs>
      <Rect x={forecastX} width={width - forecastX} height={headroom + PLOT_HEIGHT} fill={theme.card} />
      <G transform={`translate(0 ${headroom})`}>
        {axis.ticks.map((value) => (
          <Line
            key={value}
            x2={width}
            y1={axis.yOf(value)}
            y2={axis.yOf(value)}
            stroke={value === 0 ? theme.control : theme.line}
          />
        ))}
        {geometry.stacks.map(({ key, path }) => (
          <Path key={key} testID="timeline-stack" d={path} fill={colourOf(key)} />
        ))}
        <Path d={geometry.forecast} fill={`url(#${hatch})`} />
        <Path d={geometry.seams} stroke={theme.ground} />
        <Path d={geometry.trials} fill={theme.warnTint} stroke={theme.warnInk} strokeDasharray="3 2" />
        {income > 0 && (
          <>
            {/* A casing, which keeps the line clear where it crosses a column. */}
            <Path d={incomeLine} stroke={theme.card} strokeWidth={5} />
            <Path testID="income-line" d={incomeLine} stroke={theme.earnInk} strokeWidth={2.5} />
          </>
        )}
      </G>
    </Svg>
  );
}
