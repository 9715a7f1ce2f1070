import { useNavigation } from '@react-navigation/native';
import { FloatingButton } from './ui/FloatingButton';

export function LogKnockButton() {
  const navigation = useNavigation();
  return (
    <FloatingButton
      icon="add"
      label="Log knock"
      onPress={() => navigation.navigate('KnockCapture')}
    />
  );
}
