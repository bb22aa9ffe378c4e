import { Circle, G, Path, Svg } from 'react-native-svg';
import { tint } from '../constants/palettes.js';
import { usePalette } from '../hooks/theme.js';

// Each is a filled outline, plain lines on it, and one part in the accent colour.
const DRAWINGS = {
  search: ['M55 26a22 22 0 1 0 0 44 22 22 0 0 0 0-44z', 'M43 45a13 13 0 0 1 10-10', 'M72 65l17 17'],
  signal: ['M38 72a14 14 0 0 1 1-28 21 21 0 0 1 41-3 15.5 15.5 0 0 1 1 31z', '', 'M34 24l54 60'],
  lock: [
    'M40 48h40a4 4 0 0 1 4 4v26a4 4 0 0 1-4 4H40a4 4 0 0 1-4-4V52a4 4 0 0 1 4-4z',
    'M46 48V38a14 14 0 0 1 28 0v10',
    'M60 60v10',
  ],
  calendar: [
    'M36 30h48a5 5 0 0 1 5 5v42a5 5 0 0 1-5 5H36a5 5 0 0 1-5-5V35a5 5 0 0 1 5-5z',
    'M31 45h58M46 23v12M74 23v12',
    'M60 54a10 10 0 1 0 10 12 9 9 0 0 1-10-12z',
  ],
  bookmark: ['M44 24h32a4 4 0 0 1 4 4v56L60 70 40 84V28a4 4 0 0 1 4-4z', '', 'M60 39v16M52 47h16'],
  wallet: [
    'M35 38h50a5 5 0 0 1 5 5v32a5 5 0 0 1-5 5H35a5 5 0 0 1-5-5V43a5 5 0 0 1 5-5z',
    'M38 38l38-13 4 13',
    'M90 52H77a7 7 0 0 0 0 14h13',
  ],
  journal: [
    'M60 34c-8-6-20-7-32-5v47c12-2 24-1 32 5 8-6 20-7 32-5V29c-12-2-24-1-32 5z',
    'M60 34v47M37 44l14 2M37 56l14 2',
    'M70 62l13-18',
  ],
  signpost: ['M38 30h40l11 10-11 10H38z', 'M58 22v8M58 50v34M44 84h28', 'M48 40h22'],
};

export function Drawing({ name }) {
  const palette = usePalette();
  const [outline, lines, highlight] = DRAWINGS[name];
  return (
    <Svg aria-hidden width={120} height={106} viewBox="0 0 120 106">
      <Circle cx={60} cy={53} r={50} fill={tint(palette.accent, 0.09)} />
      <G fill="none" stroke={palette.muted} strokeWidth={2.5} strokeLinecap="round" strokeLinejoin="round">
        <Path d={outline} fill={palette.card} />
        <Path d={lines} />
        <Path d={highlight} stroke={palette.accent} strokeWidth={3.5} />
        <Path d="M104 14v8M100 18h8M13 80v6M10 83h6" stroke={palette.accent} strokeWidth={1.5} />
      </G>
    </Svg>
  );
}
