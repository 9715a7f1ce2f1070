import Svg, { Line, Path } from 'react-native-svg';
import { useTheme } from '../../hooks/useTheme';

const RAY_ANGLES = [-75, -45, -15, 15, 45, 75];
const SUN_PATH = 'M25.3 47 50 29.5 74.7 47A25 25 0 1 0 25.3 47Z';
const HOUSE_PATH = 'M50 38 88 65H78V92H60V77a10 10 0 0 0-20 0V92H22V65H12Z';

/** The Sunporch mark: a white house under the sun, for use on the summary gradient. */
export function Logo({ size }) {
  const { colors } = useTheme();

  return (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      {RAY_ANGLES.map((angle) => (
        <Line
          key={angle}
          x1={50}
          y1={6}
          x2={50}
          y2={12}
          stroke={colors.accent}
          strokeWidth={4.5}
          strokeLinecap="round"
          transform={`rotate(${angle} 50 43)`}
        />
      ))}
      <Path d={SUN_PATH} fill={colors.accent} />
      <Path
        d={HOUSE_PATH}
        fill={colors.onSummary}
        stroke={colors.onSummary}
        strokeWidth={4}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
