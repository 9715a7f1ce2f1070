import { View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { commonStyles } from '../../styles/common';
import { Icon } from './Icon';

/** An icon on a tinted circle. `children` replace the icon. */
export function IconCircle({ icon, tone = 'primary', size = 38, style, children }) {
  const { tones } = useTheme();
  const circleStyle = {
    width: size,
    height: size,
    borderRadius: size / 2,
    backgroundColor: tones[tone].fill,
  };

  return (
    <View aria-hidden style={[commonStyles.center, circleStyle, style]}>
      {children || <Icon name={icon} size={Math.round(size * 0.47)} color={tone} />}
    </View>
  );
}
