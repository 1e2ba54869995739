import { buildPushPayload, type Membership, type Message } from '@dutymark/domain';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';

import { MembershipScope } from '../../components/MembershipScope';
import { useCurrentAgency } from '../../data/currentAgency';
import { useNotificationStatus } from '../../data/notificationStatus';
import { useOwnShifts } from '../../data/ownShifts';
import { convertToDeviceTime, getServerNow } from '../../data/serverTime';
import { useUnreadMessages } from '../../data/unreadMessages';
import { useIsForeground } from '../../data/useIsForeground';
import { useServices } from '../../services/ServicesContext';
import { listPlannedReminders, type PlannedReminder } from './listPlannedReminders';
import { selectNewMessages } from './selectNewMessages';

function useHasExactTriggers(): boolean {
  return useNotificationStatus()?.canScheduleExactReminders === true;
}

function NewMessageNotifier() {
  const { push } = useServices();
  const unreadMessages = useUnreadMessages().data;
  const hasExactTriggers = useHasExactTriggers();
  const previousMessagesRef = useRef<Message[]>(undefined);

  useEffect(() => {
    const previousMessages = previousMessagesRef.current;
    if (previousMessages && unreadMessages) {
      for (const message of selectNewMessages(previousMessages, unreadMessages, hasExactTriggers)) {
        void push.displayNotification(buildPushPayload(message));
      }
    }
    previousMessagesRef.current = unreadMessages;
  }, [hasExactTriggers, push, unreadMessages]);
  return null;
}

function ReminderPlanner({
  onChange,
}: {
  onChange: (agencyId: string, reminders: PlannedReminder[]) => void;
}) {
  const { agency } = useCurrentAgency();
  const shifts = useOwnShifts().data;

  useEffect(() => {
    if (shifts) {
      onChange(agency.id, listPlannedReminders(shifts, agency, getServerNow()));
    }
  }, [agency, onChange, shifts]);
  return null;
}

function ReminderScheduler({ reminders }: { reminders: PlannedReminder[] }) {
  const { push } = useServices();
  // The system keeps only the nearest triggers and the clock offset can change, so they are
  // scheduled again whenever the app enters or leaves the foreground.
  const isForeground = useIsForeground();
  const hasExactTriggers = useHasExactTriggers();

  useEffect(() => {
    void push.replaceReminders(
      reminders.map(({ payload, dueAt }) => ({ payload, triggerAt: convertToDeviceTime(dueAt) })),
    );
  }, [hasExactTriggers, isForeground, push, reminders]);
  return null;
}

/** Replaces remote pushes for all of `memberships`, not only for the agency on screen. */
export function LocalNotifications({ memberships }: { memberships: Membership[] }) {
  // Undefined until the first shifts load, so starting the app does not cancel existing triggers.
  const [remindersByAgencyId, setRemindersByAgencyId] =
    useState<Record<string, PlannedReminder[]>>();
  const storeReminders = useCallback((agencyId: string, reminders: PlannedReminder[]) => {
    setRemindersByAgencyId((previous) => ({ ...previous, [agencyId]: reminders }));
  }, []);
  const reminders = useMemo(
    () =>
      remindersByAgencyId &&
      memberships.flatMap(({ agencyId }) => remindersByAgencyId[agencyId] ?? []),
    [memberships, remindersByAgencyId],
  );

  return (
    <>
      {memberships.map((member) => (
        <MembershipScope key={member.agencyId} member={member}>
          <NewMessageNotifier />
          <ReminderPlanner onChange={storeReminders} />
        </MembershipScope>
      ))}
      {reminders && <ReminderScheduler reminders={reminders} />}
    </>
  );
}
