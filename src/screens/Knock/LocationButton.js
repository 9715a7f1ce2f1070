import { StyleSheet } from 'react-native';
import { Badge } from '../../components/ui/Badge';
import { Touchable } from '../../components/ui/Touchable';
import { MIN_TOUCH_SIZE, SPACING } from '../../constants/theme';
import { useExternalApps } from '../../hooks/useExternalApps';
import { useServices } from '../../hooks/useServices';

const BADGES_BY_STATUS = {
  idle: { label: 'Use my location', icon: 'locate-outline', tone: 'neutral' },
  locating: { label: 'Finding address…', icon: 'locate-outline', tone: 'neutral' },
  found: { label: 'From your location', icon: 'locate-outline', tone: 'primary' },
  failed: { label: 'No address found', icon: 'refresh', tone: 'warning' },
  denied: { label: 'Turn on location', icon: 'location-outline', tone: 'neutral' },
};

export function LocationButton({ doorLocation }) {
  const { location } = useServices();
  const { openSystemSettings } = useExternalApps();
  const badge = BADGES_BY_STATUS[doorLocation.status];

  async function handlePress() {
    if (await location.requestPermission()) {
      doorLocation.startLookup();
    } else {
      openSystemSettings();
    }
  }

  return (
    <Touchable accessibilityLabel={badge.label} onPress={handlePress} style={styles.touchTarget}>
      <Badge {...badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    flexShrink: 1,
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    marginVertical: -SPACING.md,
  },
});
