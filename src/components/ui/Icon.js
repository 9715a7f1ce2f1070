import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { useTheme } from '../../hooks/useTheme';

/** A decorative icon: the control that contains it has the accessibility label. */
export const Icon = memo(function Icon({ name, size = 20, color = 'text', style }) {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} style={style} />;
});
