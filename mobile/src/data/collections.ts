import type {
  Adjustment,
  Agency,
  AttendanceReport,
  ClockEvent,
  Membership,
  Message,
  Shift,
  ShiftNote,
  Site,
  SummaryExport,
  TimeRequest,
  TimesheetLine,
  User,
} from '@dutymark/domain';
import { collection, type CollectionReference, type Firestore } from 'firebase/firestore';

function getCollection<Document>(firestore: Firestore, path: string) {
  return collection(firestore, path) as CollectionReference<Document, Document & object>;
}

export function getRootCollections(firestore: Firestore) {
  return {
    users: getCollection<User>(firestore, 'users'),
    agencies: getCollection<Agency>(firestore, 'agencies'),
  };
}

export function getAgencyCollections(firestore: Firestore, agencyId: string) {
  const getSubcollection = <Document>(name: string) =>
    getCollection<Document>(firestore, `agencies/${agencyId}/${name}`);
  return {
    memberships: getSubcollection<Membership>('memberships'),
    sites: getSubcollection<Site>('sites'),
    shifts: getSubcollection<Shift>('shifts'),
    clockEvents: getSubcollection<ClockEvent>('clockEvents'),
    shiftNotes: getSubcollection<ShiftNote>('shiftNotes'),
    attendanceReports: getSubcollection<AttendanceReport>('attendanceReports'),
    timesheetLines: getSubcollection<TimesheetLine>('timesheetLines'),
    adjustments: getSubcollection<Adjustment>('adjustments'),
    timeRequests: getSubcollection<TimeRequest>('timeRequests'),
    summaryExports: getSubcollection<SummaryExport>('summaryExports'),
    messages: getSubcollection<Message>('messages'),
  };
}

export type AgencyCollections = ReturnType<typeof getAgencyCollections>;
