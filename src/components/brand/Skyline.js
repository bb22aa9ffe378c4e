import { Circle, Defs, LinearGradient, Path, Rect, Stop, Svg } from 'react-native-svg';
import { PALETTES, SKY } from '../../constants/palettes.js';

const NIGHT = PALETTES.dark;

const STARS = [
  [28, 40],
  [74, 96],
  [112, 30],
  [160, 74],
  [204, 22],
  [316, 124],
  [352, 36],
  [372, 118],
  [44, 138],
  [196, 128],
  [236, 84],
];
const FAR =
  'M0 210h22v-30h26v18h18v-46h8l4-22 4 22h8v58h24v-34h30v22h16v-14a24 24 0 0 1 22-24v-12h4v12a24 24 0 0 1 22 24v20h14v-60l5-18 5 18v60h18v-28h32v16h18v-52h28v62h16v-26h28v20h18V300H0z';
const NEAR =
  'M0 222l26-16 26 16v10h10v-28h44v34h12v-14l22-14 22 14v76H0zM262 300v-72h14v-16h40v22h10v-14l32-18 32 18v80z';
const WINDOWS = [
  [14, 232],
  [32, 250],
  [72, 216],
  [90, 216],
  [72, 252],
  [128, 234],
  [146, 252],
  [286, 224],
  [302, 244],
  [340, 230],
  [370, 230],
  [354, 252],
];
const WALKER = 'M203 253l-1 14-6 15M202 267l6 7 1 8M203 255l7 9';

/** One traveller under a street lamp. It is night here in both themes. */
export const Skyline = () => (
  <Svg aria-hidden width="100%" height="100%" viewBox="0 0 390 300" preserveAspectRatio="xMidYMax slice">
    <Defs>
      <LinearGradient id="sky" x1="0" y1="0" x2="0" y2="1">
        <Stop offset="0" stopColor={SKY.zenith} />
        <Stop offset="0.6" stopColor={SKY.dusk} />
        <Stop offset="1" stopColor={SKY.glow} />
      </LinearGradient>
      <LinearGradient id="lamp" x1="0" y1="0" x2="0" y2="1">
        <Stop offset="0" stopColor={NIGHT.social} stopOpacity={0.6} />
        <Stop offset="1" stopColor={NIGHT.social} stopOpacity={0.06} />
      </LinearGradient>
    </Defs>
    <Rect width={390} height={300} fill="url(#sky)" />
    {STARS.map(([cx, cy], at) => (
      <Circle key={cx} cx={cx} cy={cy} r={at % 3 ? 1 : 1.6} fill={NIGHT.text} opacity={0.7} />
    ))}
    <Path d="M274 40a22 22 0 1 0 24 28 19 19 0 0 1-24-28z" fill={SKY.moon} />
    <Path d={FAR} fill={SKY.far} />
    <Path d={NEAR} fill={SKY.near} />
    {WINDOWS.map(([x, y], at) => (
      <Rect
        key={`${x}/${y}`}
        x={x}
        y={y}
        width={7}
        height={10}
        rx={1.5}
        fill={at % 3 ? NIGHT.social : NIGHT.solo}
      />
    ))}
    <Path d="M211 214h8l29 69h-70z" fill="url(#lamp)" />
    <Path d="M236 283v-64a10 10 0 0 0-21-5" fill="none" stroke={SKY.near} strokeWidth={3} />
    <Circle cx={215} cy={215} r={4.5} fill={SKY.moon} />
    <Rect y={283} width={390} height={17} fill={SKY.near} />
    <Rect x={193} y={252} width={8} height={13} rx={3} fill={NIGHT.solo} />
    <Circle cx={204} cy={245} r={4.5} fill={NIGHT.accent} />
    <Path
      d={WALKER}
      fill="none"
      stroke={NIGHT.accent}
      strokeWidth={4}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  </Svg>
);
