import type { Shift } from '@dutymark/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { RefusedItemList } from '../../components/RefusedItemList';
import { TimezoneNote } from '../../components/TimezoneNote';
import { Button, NavigationBar, RowGroup, Screen, ScrollContent, Text } from '../../ui';
import { ClockOutFooter } from './ClockOutFooter';
import { NoteComposer } from './NoteComposer';
import { NoteRow } from './NoteRow';
import { ReportBanner } from './ReportBanner';
import { ShiftInstructions } from './ShiftInstructions';
import { ShiftProgressRing } from './ShiftProgressRing';
import { useAttendanceReport } from './useAttendanceReport';
import { useNoteEntries } from './useNoteEntries';

const RECENT_NOTE_COUNT = 3;

function RecentNotes({ shiftId }: { shiftId: string }) {
  const navigation = useNavigation();
  const { entries, notesResult } = useNoteEntries(shiftId);
  const recentEntries = entries.slice(-RECENT_NOTE_COUNT);
  return (
    <>
      {recentEntries.length > 0 && (
        <RowGroup>
          {recentEntries.map((entry) => (
            <NoteRow key={entry.id} entry={entry} />
          ))}
        </RowGroup>
      )}
      {entries.length > RECENT_NOTE_COUNT && (
        <Button
          label={`See all ${entries.length} notes`}
          variant="link"
          onPress={() => navigation.navigate('Notes', { shiftId })}
        />
      )}
      {notesResult.data === undefined && notesResult.error !== null && (
        <Text variant="caption" tone="muted" align="center">
          Notes you’ve already sent will show once you’re connected.
        </Text>
      )}
      <RefusedItemList excludedClientIds={recentEntries.map(({ id }) => id)} />
    </>
  );
}

export function RunningShiftView({ shift, banner }: { shift: Shift; banner: ReactNode }) {
  const { reportStatus, submitReport } = useAttendanceReport(shift, 'out');
  return (
    <Screen
      header={<NavigationBar title={shift.siteName} isModal />}
      footer={
        <ClockOutFooter shift={shift} onReport={reportStatus === 'none' ? submitReport : null} />
      }
    >
      <ScrollContent>
        {banner}
        {reportStatus !== 'none' && <ReportBanner type="out" status={reportStatus} />}
        <ShiftProgressRing startAt={shift.clockInAt ?? shift.startAt} endAt={shift.endAt} />
        <NoteComposer shift={shift} title="Notes" />
        <RecentNotes shiftId={shift.id} />
        <ShiftInstructions shift={shift} />
        <TimezoneNote />
      </ScrollContent>
    </Screen>
  );
}
