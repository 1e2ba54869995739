import type { Membership, PushPayload } from '@dutymark/domain';
import { CommonActions, StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { create } from 'zustand';

import { useCurrentAgency } from '../../data/currentAgency';
import { useServices } from '../../services/ServicesContext';
import { requestAgencySwitch } from '../../store/session';
import { INBOX_ROUTES, type Route } from './getMessageRoute';
import { markMessageRead } from './inboxMessages';
import { useMessageRouting } from './useMessageRouting';

// Selecting another agency remounts navigation, so the pending press is stored outside it.
const usePendingPressStore = create<{ payload: PushPayload | null }>(() => ({ payload: null }));

function clearPendingPress(): void {
  usePendingPressStore.setState({ payload: null });
}

function createNavigationAction({ name, params }: Route) {
  // An open instance of these screens holds the form state of another shift, so it is not reused.
  return name === 'ShiftDetail' || name === 'TimeRequest'
    ? StackActions.push(name, params)
    : CommonActions.navigate(name, params, { pop: true });
}

/** Opens the screen of each tapped notification, in the agency that sent it. */
export function useNotificationPress(memberships: Membership[]): void {
  const navigation = useNavigation();
  const { push } = useServices();
  const currentAgency = useCurrentAgency();
  const getRoute = useMessageRouting();
  const pendingPayload = usePendingPressStore((state) => state.payload);

  const handlePress = useEffectEvent((payload: PushPayload) => {
    const recipient = memberships.find(
      ({ agencyId, userId }) => agencyId === payload.agencyId && userId === payload.toUserId,
    );
    if (recipient && recipient.agencyId !== currentAgency.agency.id) {
      void requestAgencySwitch(recipient.agencyId).then(
        (hasSwitched) => hasSwitched || clearPendingPress(),
      );
      return;
    }
    clearPendingPress();
    if (recipient) {
      const route = getRoute(payload);
      navigation.dispatch(createNavigationAction(route ?? INBOX_ROUTES[recipient.role]));
      // A message without a route stays unread, which marks it in the inbox.
      if (route !== null) {
        markMessageRead(currentAgency, payload.messageId);
      }
    }
  });

  useEffect(() => push.onPress((payload) => usePendingPressStore.setState({ payload })), [push]);

  useEffect(() => {
    if (pendingPayload !== null) {
      handlePress(pendingPayload);
    }
  }, [pendingPayload]);
}
