import { Path, Svg } from 'react-native-svg';
import { MARK } from '../../constants/mark.js';
import { usePalette } from '../../hooks/theme.js';

export function Mark({ size }) {
  const { accent } = usePalette();
  return (
    <Svg aria-hidden width={size} height={size} viewBox={MARK.viewBox}>
      <Path d={MARK.pin} fill={accent} fillRule="evenodd" />
    </Svg>
  );
}
