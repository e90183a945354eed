import { type ReactNode, useId } from 'react';
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { colors, illustrationColors } from '@/constants/theme';

const PINE_PATH = 'M0-40 7-27H4L11-15H7L14-3H1.5V2H-1.5V-3H-14L-7-15H-11L-4-27H-7Z';

const PINES = [
  { x: 300, y: 190, scale: 0.55, fill: colors.primaryMuted },
  { x: 313, y: 193, scale: 0.42, fill: colors.primaryMuted },
  { x: 78, y: 222, scale: 0.7, fill: colors.primaryMuted },
  { x: 97, y: 225, scale: 0.52, fill: colors.primaryMuted },
  { x: 20, y: 262, scale: 1.55, fill: illustrationColors.forest },
  { x: 51, y: 264, scale: 1.1, fill: illustrationColors.forest },
  { x: 340, y: 262, scale: 1, fill: illustrationColors.forest },
  { x: 369, y: 261, scale: 1.4, fill: illustrationColors.forest },
];

/** A trail to a mountain inn. It covers its parent and is cropped around the centre. */
export function Landscape(): ReactNode {
  const skyId = useId();
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 390 300"
      preserveAspectRatio="xMidYMid slice"
      aria-hidden
    >
      <Defs>
        <LinearGradient id={skyId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={illustrationColors.skyTop} />
          <Stop offset="0.6" stopColor={illustrationColors.skyHorizon} />
        </LinearGradient>
      </Defs>
      <Rect width={390} height={300} fill={`url(#${skyId})`} />
      <Circle cx={284} cy={112} r={47} fill={colors.accent} opacity={0.2} />
      <Circle cx={284} cy={112} r={33} fill={colors.accent} />
      <Path
        d="M32 96a8 8 0 0 1 8-9 13 13 0 0 1 25-3 10 10 0 0 1 14 12ZM318 84a6 6 0 0 1 6-7 10 10 0 0 1 19-2 8 8 0 0 1 11 9Z"
        fill={colors.white}
        opacity={0.85}
      />
      <Mountains />
      <Path
        d="M0 204C60 186 120 208 186 197S300 174 390 196V300H0Z"
        fill={illustrationColors.meadow}
      />
      <Path
        d="M0 212C70 200 140 228 220 224S340 204 390 212V300H0Z"
        fill={illustrationColors.pasture}
      />
      <Path d="M0 246C70 232 150 256 230 252S350 236 390 242V300H0Z" fill={colors.primaryMuted} />
      <Path d="M0 266C90 254 170 284 260 276S360 260 390 264V300H0Z" fill={colors.primary} />
      <Path
        d="M150 300C170 276 232 272 222 250S164 232 186 216 250 206 264 193"
        fill="none"
        stroke={colors.white}
        strokeWidth={3}
        strokeDasharray="3 8"
        strokeLinecap="round"
      />
      <Inn />
      {PINES.map(({ x, y, scale, fill }) => (
        <Path
          key={x}
          d={PINE_PATH}
          transform={`translate(${x} ${y}) scale(${scale})`}
          fill={fill}
        />
      ))}
    </Svg>
  );
}

function Mountains(): ReactNode {
  return (
    <G>
      <Path
        d="M0 150 38 120 74 146 200 140 246 116 292 146 342 118 390 152V230H0Z"
        fill={illustrationColors.farRange}
      />
      <Path
        d="M0 192 58 140 80 150 148 72 200 134 222 122 300 196V230H0Z"
        fill={illustrationColors.mountain}
      />
      <Path
        d="M148 72 200 134 236 206H176L150 150 160 122ZM222 122 300 196H258L226 152ZM58 140 80 150 112 206H76L62 170Z"
        fill={illustrationColors.mountainShade}
      />
      <Path d="M148 72 156 106 145 99 135 109 132 99 121 103Z" fill={colors.white} />
      <Path d="M148 72 175 104 163 100 156 106Z" fill={illustrationColors.snowShade} />
    </G>
  );
}

function Inn(): ReactNode {
  return (
    <G transform="translate(252 164)">
      <Path d="M22 12H38V25H22Z" fill={illustrationColors.snowShade} />
      <Path d="M1 12 12 1 23 12V25H1Z" fill={colors.white} />
      <Path d="M12-1H25V-5H29V-1H30L42 13H23L12 2 1 13H-2Z" fill={colors.primary} />
      <Path d="M9 16H15V25H9Z" fill={colors.primary} />
      <Path d="M27 16H34V21H27Z" fill={colors.accent} />
    </G>
  );
}
