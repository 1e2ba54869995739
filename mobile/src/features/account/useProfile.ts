import { doc, updateDoc } from 'firebase/firestore';

import { sendRequest } from '../../data/callFunction';
import { getRootCollections } from '../../data/collections';
import { useCurrentAgency } from '../../data/currentAgency';
import { useLiveQuery } from '../../data/useLiveQuery';
import { useServices } from '../../services/ServicesContext';

/** The user's own name and email. The membership supplies both until the profile has loaded. */
export function useProfile() {
  const { firestore } = useServices().firebase;
  const { member } = useCurrentAgency();
  const userReference = doc(getRootCollections(firestore).users, member.userId);
  const user = useLiveQuery({ key: ['profile'], source: userReference, isPersisted: true });
  const { name, email } = user.data ?? member;
  return {
    name,
    email,
    saveName: (newName: string) => sendRequest(() => updateDoc(userReference, { name: newName })),
  };
}
