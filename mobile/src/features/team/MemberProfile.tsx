import { formatLocalDate, getLocalDate, hasExpiredInvite, type Membership } from '@dutymark/domain';
import { spacing } from '@dutymark/theme';
import MailX from 'lucide-react-native/icons/mail-x';
import { StyleSheet } from 'react-native';

import { ContactButtons } from '../../components/ContactButtons';
import { formatRole } from '../../components/formatRole';
import { useCurrentAgency } from '../../data/currentAgency';
import { useNowSelector } from '../../data/serverTime';
import { Avatar, Badge, Banner, Column, Row, RowGroup, Text } from '../../ui';
import { MemberBadge } from './MemberBadge';
import { SendInviteButton } from './SendInviteButton';

function DetailRow({ label, value }: { label: string; value: string | null }) {
  return (
    <Row accessible gap="xs" justify="space-between" canWrap style={styles.detailRow}>
      <Text tone="muted">{label}</Text>
      {value === null ? (
        <Text tone="muted">Not set</Text>
      ) : (
        <Text variant="bodyStrong" selectable style={styles.detailValue}>
          {value}
        </Text>
      )}
    </Row>
  );
}

export function MemberProfile({ member }: { member: Membership }) {
  const { agency, member: viewer } = useCurrentAgency();
  const { userId, name, email, phone, payrollId, status, acceptedAt, inviteExpiresAt } = member;
  const isContactable = userId !== viewer.userId && (phone !== null || status === 'active');
  const isInviteExpired = useNowSelector((now) => hasExpiredInvite(member, now));
  const formatDate = (instant: number) =>
    formatLocalDate(getLocalDate(instant, agency.timezone), 'withYear');

  return (
    <>
      <Column align="center" gap="md">
        <Avatar name={name} isLarge />
        <Column gap="xs" style={styles.heading}>
          <Text role="heading" variant="heading" align="center">
            {name}
          </Text>
          <Row gap="sm" justify="center" canWrap>
            <MemberBadge member={member} />
            <Badge label={formatRole(member)} tone="info" />
          </Row>
        </Column>
        {isContactable && <ContactButtons member={member} />}
      </Column>
      <RowGroup>
        <DetailRow label="Email" value={email} />
        <DetailRow label="Phone" value={phone} />
        <DetailRow label="Payroll ID" value={payrollId} />
        {acceptedAt !== null && <DetailRow label="Joined" value={formatDate(acceptedAt)} />}
        {inviteExpiresAt !== null && (
          <DetailRow
            label={isInviteExpired ? 'Invite expired' : 'Invite valid until'}
            value={formatDate(inviteExpiresAt)}
          />
        )}
      </RowGroup>
      {status === 'invited' && member.hasInviteEmailFailed && (
        <Banner
          tone="warning"
          icon={MailX}
          title="We couldn’t email this invite"
          message="If you haven’t shared the link yourself, resend the invite to get a new one."
        />
      )}
      <SendInviteButton member={member} />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { alignSelf: 'stretch' },
  detailRow: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  detailValue: { maxWidth: '100%' },
});
