import type { Membership } from '@dutymark/domain';
import { useNavigation } from '@react-navigation/native';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Phone from 'lucide-react-native/icons/phone';

import { useServices } from '../services/ServicesContext';
import { showToast } from '../store/overlays';
import { IconButton, Row } from '../ui';
import { buildPhoneUrl } from './buildPhoneUrl';

export function ContactButtons({ member }: { member: Membership }) {
  const navigation = useNavigation();
  const { links } = useServices();
  const { userId, name, phone, status } = member;

  function startCall(): void {
    if (phone === null) {
      showToast(`${name} has no phone number. Add one from the Staff tab.`, 'error');
      return;
    }
    links
      .openUrl(buildPhoneUrl(phone))
      .catch(() => showToast(`Couldn’t start the call. Their number is ${phone}.`, 'error'));
  }

  return (
    <Row gap="sm">
      <IconButton label={`Call ${name}`} icon={Phone} variant="accent" onPress={startCall} />
      {status === 'active' && (
        <IconButton
          label={`Message ${name}`}
          icon={MessageSquare}
          variant="accent"
          onPress={() => navigation.navigate('ComposeMessage', { toUserId: userId })}
        />
      )}
    </Row>
  );
}
