import { Circle, Defs, G, Path, RadialGradient, Rect, Stop, Text } from 'react-native-svg';
import { tint } from '../../constants/palettes.js';
import { FONTS } from '../../constants/scales.js';
import { usePalette } from '../../hooks/theme.js';
import { distanceText, WALK_RING_M } from '../../utils/geo.js';
import { ringsInView, stepFor } from '../../utils/nearby.js';

const SMALL = { fontFamily: FONTS.medium, fontSize: 10 };

export const NORTH_BOX = { left: 0, top: 0, right: 46, bottom: 56 };

export function ringLabelBox(origin, camera) {
  const y = origin.y - WALK_RING_M / camera.scale;
  return { left: origin.x - 62, right: origin.x + 62, top: y - 10, bottom: y + 10 };
}

/** Rings of equal distance around `origin`, which is the user or else the city centre. */
export function NearbyBackdrop({ origin, camera, size, hasPosition }) {
  const palette = usePalette();
  const around = { cx: origin.x, cy: origin.y };
  const label = ringLabelBox(origin, camera);
  return (
    <>
      <Defs>
        <RadialGradient id="glow">
          <Stop offset="0" stopColor={palette.blue} stopOpacity={0.2} />
          <Stop offset="1" stopColor={palette.violet} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle {...around} r={size.width * 0.75} fill="url(#glow)" />
      <Path
        d={`M${origin.x} 0V${2 * size.height}M0 ${origin.y}H${size.width}`}
        stroke={palette.outline}
        strokeOpacity={0.5}
        strokeDasharray="2 5"
      />
      {ringsInView(camera, size).map((metres) => (
        <Circle
          key={metres}
          {...around}
          r={metres / camera.scale}
          fill="none"
          stroke={palette.outline}
          strokeOpacity={0.4}
        />
      ))}
      {hasPosition ? (
        <G testID="walking-ring">
          <Circle
            {...around}
            r={WALK_RING_M / camera.scale}
            fill={tint(palette.accent, 0.06)}
            stroke={palette.accent}
            strokeWidth={1.5}
          />
          <Rect
            x={label.left}
            y={label.top}
            width={label.right - label.left}
            height={20}
            rx={10}
            fill={palette.card}
            stroke={palette.accent}
          />
          <Text
            {...SMALL}
            x={origin.x}
            y={label.top + 13.5}
            textAnchor="middle"
            fill={palette.accent}
          >{`15 min walk · ${distanceText(WALK_RING_M)}`}</Text>
          <Circle {...around} r={16} fill={tint(palette.accent, 0.22)} />
          <Circle {...around} r={7} fill={palette.accent} stroke={palette.text} strokeWidth={2} />
        </G>
      ) : (
        <Circle {...around} r={4} fill={palette.card} stroke={palette.muted} strokeWidth={1.5} />
      )}
    </>
  );
}

export const scaleBox = (size) => ({ left: 0, top: size.height - 40, right: 132, bottom: size.height });

/** North, and a scale bar one ring wide. */
export function Bearings({ camera, size }) {
  const palette = usePalette();
  const step = stepFor(camera);
  return (
    <>
      <Path d="M24 14l7 20-7-4-7 4z" fill={palette.soft} />
      <Text {...SMALL} x={24} y={47} textAnchor="middle" fill={palette.soft}>
        N
      </Text>
      <Path
        d={`M16 ${size.height - 16}v6h${step / camera.scale}v-6`}
        fill="none"
        stroke={palette.soft}
        strokeWidth={1.5}
      />
      <Text {...SMALL} x={16} y={size.height - 22} fill={palette.soft}>{`${distanceText(step)} a ring`}</Text>
    </>
  );
}
