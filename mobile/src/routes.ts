import type { LocalDate } from '@dutymark/domain';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type AdminTabParams = {
  DashboardTab: undefined;
  ShiftsTab: { date?: LocalDate } | undefined;
  TimesheetsTab: undefined;
  StaffTab: undefined;
  AgencyTab: undefined;
};

export type StaffTabParams = {
  MyShiftsTab: undefined;
  HoursTab: undefined;
  InboxTab: undefined;
  AccountTab: undefined;
};

export type StackParams = {
  // Without an agency
  SignIn: undefined;
  RequestSignInLink: { email: string; isPasswordReset: boolean };
  RedeemSignInLink: undefined;
  SetPassword: undefined;
  AcceptInvite: undefined;
  NoMembership: undefined;
  // With or without an agency
  RegisterAgency: undefined;
  Privacy: undefined;
  DeleteAccount: undefined;
  // Every member
  ShiftDetail: { shiftId: string };
  Notes: { shiftId: string };
  // Admins
  AdminTabs: NavigatorScreenParams<AdminTabParams> | undefined;
  Account: undefined;
  AgencySettings: undefined;
  AuditLog: { staffUserId?: string } | undefined;
  Billing: undefined;
  ComposeMessage: { toUserId?: string } | undefined;
  CopyWeek: { weekStart: LocalDate };
  ImportStaff: undefined;
  Inbox: undefined;
  InviteMember: undefined;
  Member: { userId: string };
  ReviewTimeRequest: { timeRequestId: string };
  ShiftForm:
    | {
        shiftId?: string;
        duplicateShiftId?: string;
        date?: LocalDate;
        siteId?: string;
        staffUserId?: string;
      }
    | undefined;
  SiteForm: { siteId?: string } | undefined;
  Sites: undefined;
  // Staff
  StaffTabs: NavigatorScreenParams<StaffTabParams> | undefined;
  Clock: { shiftId?: string } | undefined;
  TimeRequest: { shiftId: string };
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

// React Navigation's documented way to type `useNavigation`.
declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}
