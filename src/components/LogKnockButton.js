import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { FloatingButton } from './ui/FloatingButton';

export const LogKnockButton = memo(function LogKnockButton() {
  const navigation = useNavigation();
  return (
    <FloatingButton
      icon="add"
      label="Log knock"
      onPress={() => navigation.navigate('KnockCapture')}
    />
  );
});
