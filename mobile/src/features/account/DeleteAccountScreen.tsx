import Archive from 'lucide-react-native/icons/archive';
import Building2 from 'lucide-react-native/icons/building-2';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import UserX from 'lucide-react-native/icons/user-x';
import { z } from 'zod';

import { ForgotPasswordButton } from '../../components/ForgotPasswordButton';
import { FormInput, SubmitButton, useSchemaForm } from '../../components/form';
import { CURRENT_PASSWORD_PROPS, currentPasswordSchema } from '../../components/passwordFields';
import { useOwnMemberships } from '../../data/agencies';
import { useAccountEmail } from '../../data/authentication';
import { getErrorDetails } from '../../data/errors';
import { useServices } from '../../services/ServicesContext';
import { requestConfirmation } from '../../store/overlays';
import { useSessionStore } from '../../store/session';
import { NavigationBar, Screen, ScrollContent } from '../../ui';
import { deleteAccount } from './deleteAccount';
import { NoticeCard, type NoticeItem } from './NoticeCard';

const deletionSchema = z.object({ password: currentPasswordSchema });

const CONSEQUENCES: NoticeItem[] = [
  {
    icon: UserX,
    tone: 'danger',
    title: 'Your login and profile are deleted',
    text: 'So are any unsent notes on this phone. This can’t be undone.',
  },
  {
    icon: CalendarX,
    tone: 'warning',
    title: 'You leave every agency',
    text: 'Your upcoming shifts are unassigned. If you’re clocked in, clock out first.',
  },
  {
    icon: Archive,
    tone: 'neutral',
    title: 'Employment records are kept',
    text: 'Each agency keeps your name, contact details, shifts, clock-ins, notes and timesheets.',
  },
];

const OWNER_CONSEQUENCE: NoticeItem = {
  icon: Building2,
  tone: 'danger',
  title: 'Any agency you own is closed',
  text: 'Export its timesheets first. If it has other members, transfer ownership instead.',
};

export function DeleteAccountScreen() {
  const services = useServices();
  const accountEmail = useAccountEmail();
  const userId = useSessionStore((state) => state.userId ?? '');
  const isOwner = useOwnMemberships(userId).data?.some((member) => member.isOwner);
  const { form, submitForm } = useSchemaForm({
    schema: deletionSchema,
    defaultValues: { password: '' },
    async onSubmit({ password }): Promise<void> {
      const isConfirmed = await requestConfirmation({
        title: 'Delete your account?',
        message:
          'Your login and profile are removed for good. Your agency keeps its employment records.',
        confirmLabel: 'Delete account',
        isDestructive: true,
      });
      if (isConfirmed) {
        await deleteAccount(services, userId, password).catch(handleDeletionError);
      }
    },
    fieldsByReason: { wrong_password: 'password' },
  });

  // The default text of `member_clocked_in` addresses an admin.
  function handleDeletionError(error: unknown): void {
    if (getErrorDetails(error).reason !== 'member_clocked_in') {
      throw error;
    }
    form.setError('root', { message: 'You’re still clocked in. Clock out first.' });
  }

  return (
    <Screen
      header={<NavigationBar title="Delete account" />}
      footer={
        <SubmitButton
          form={form}
          label="Delete my account"
          variant="destructive"
          onPress={submitForm}
        />
      }
    >
      <ScrollContent>
        <NoticeCard items={isOwner ? [OWNER_CONSEQUENCE, ...CONSEQUENCES] : CONSEQUENCES} />
        <FormInput
          form={form}
          name="password"
          label="Your password"
          labelAction={accountEmail !== null && <ForgotPasswordButton email={accountEmail} />}
          enterKeyHint="done"
          {...CURRENT_PASSWORD_PROPS}
        />
      </ScrollContent>
    </Screen>
  );
}
