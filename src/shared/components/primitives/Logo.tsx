/** The Platen mark: a checked sheet that leaves a roller. */
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { useTheme } from '../../theme';

type Props = { size?: number };

export function Logo({ size = 84 }: Props) {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 84 84">
      <Rect width={84} height={84} rx={24} fill={colors.primaryFill} />
      <Rect x={25} y={16} width={34} height={38} rx={5} fill={colors.onFill} />
      <Path
        d="m34 33 6 6 11-12"
        fill="none"
        stroke={colors.primaryFill}
        strokeWidth={4.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Rect
        x={14}
        y={48}
        width={56}
        height={19}
        rx={9.5}
        fill={colors.brandNavy}
      />
      <Circle cx={60} cy={57.5} r={3} fill={colors.brandHighlight} />
    </Svg>
  );
}
