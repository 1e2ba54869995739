import { LIMITS, type StaffListErrorReason, type StaffListRow } from '@dutymark/domain';
import { compact } from 'es-toolkit';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { IconTile, ListRow, Text } from '../../ui';
import { PersonRow } from './PersonRow';

const PROBLEM_MESSAGES: Record<Exclude<StaffListErrorReason, 'already_member'>, string> = {
  missing_email: 'No email address',
  invalid_email: 'Email address isn’t valid',
  missing_name: 'No name',
  invalid_name: `Name is unreadable or over ${LIMITS.nameLength} characters`,
  invalid_payroll_id: `Payroll ID is unreadable or over ${LIMITS.nameLength} characters`,
  duplicate_email: 'Same email as an earlier line',
  member_deactivated: 'Deactivated. Reactivate them from Staff',
};

export function ImportRow({ row }: { row: StaffListRow }) {
  const { lineNumber, name, email, phone, payrollId, errorReason, hasInvalidPhone } = row;
  if (errorReason === 'already_member') {
    return <PersonRow person={row} />;
  }
  if (errorReason !== null) {
    const [title = 'Unreadable line', subtitle] = compact([name, email]);
    return (
      <ListRow
        title={title}
        subtitle={subtitle}
        leading={<IconTile icon={TriangleAlert} tone="danger" />}
      >
        <Text variant="label" tone="danger">
          Line {lineNumber}: {PROBLEM_MESSAGES[errorReason]}
        </Text>
      </ListRow>
    );
  }
  const details = compact([phone, payrollId && `Payroll ID ${payrollId}`]).join(' · ');
  return (
    <PersonRow person={row}>
      {details !== '' && (
        <Text variant="caption" tone="muted">
          {details}
        </Text>
      )}
      {hasInvalidPhone && (
        <Text variant="label" tone="warning">
          Line {lineNumber}: Invalid phone number left out
        </Text>
      )}
    </PersonRow>
  );
}
