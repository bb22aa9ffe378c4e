import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { memo } from 'react';
import { usePalette } from '../hooks/theme.js';

/** Always decorative: the control or text beside it carries the meaning. */
export const Icon = memo(function Icon({ name, size = 20, tone = 'soft' }) {
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={usePalette()[tone]} />;
});
