import { useNavigation } from '@react-navigation/native';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Phone from 'lucide-react-native/icons/phone';

import { useMembers } from '../data/members';
import { useServices } from '../services/ServicesContext';
import { showToast } from '../store/overlays';
import { IconButton, Row } from '../ui';
import { buildPhoneUrl } from './buildPhoneUrl';

/** Call and message buttons for one member. Only admins can read the phone number. */
export function ContactButtons({ userId }: { userId: string }) {
  const navigation = useNavigation();
  const { links } = useServices();
  const member = useMembers().data?.find(({ id }) => id === userId);
  if (member === undefined) {
    return null;
  }
  const { name, phone, status } = member;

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
