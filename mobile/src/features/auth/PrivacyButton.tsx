import { useNavigation } from '@react-navigation/native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { Button } from '../../ui';

export function PrivacyButton() {
  const navigation = useNavigation();
  return (
    <Button
      label="Privacy notice"
      variant="link"
      icon={ShieldCheck}
      onPress={() => navigation.navigate('Privacy')}
    />
  );
}
