import { callables, ROLES, type IssuedInvite } from '@dutymark/domain';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { useState } from 'react';
import { useController } from 'react-hook-form';

import {
  EMAIL_INPUT_PROPS,
  FormInput,
  SubmitButton,
  useDiscardGuard,
  useSchemaForm,
} from '../../components/form';
import { formatRole } from '../../components/formatRole';
import { ReadOnlyBanner } from '../../components/ReadOnlyBanner';
import { useSheetItem } from '../../components/useSheetItem';
import { useCallable } from '../../data/useCallable';
import type { ScreenProps } from '../../routes';
import {
  Button,
  Field,
  NavigationBar,
  Row,
  Screen,
  ScrollContent,
  SegmentedPicker,
} from '../../ui';
import { InviteLinkSheet } from './InviteLinkSheet';
import { isSeatLimitError } from './isSeatLimitError';
import { MEMBER_INPUT_PROPS } from './memberInputProps';
import { UpgradeSheet } from './UpgradeSheet';

const ROLE_OPTIONS = ROLES.map((role) => ({
  value: role,
  label: formatRole({ role, isOwner: false }),
}));

const ROLE_HINTS = {
  staff: 'Works shifts and clocks in. Uses one seat.',
  admin: 'Manages shifts, staff and timesheets. Uses no seat and can’t be given shifts.',
};

export function InviteMemberScreen({ navigation }: ScreenProps<'InviteMember'>) {
  const createInvite = useCallable('createInvite');
  const linkSheet = useSheetItem<IssuedInvite>();
  const [isUpgradeOpen, setIsUpgradeOpen] = useState(false);

  const { form, submitForm } = useSchemaForm({
    schema: callables.createInvite.request,
    defaultValues: { name: '', email: '', phone: '', payrollId: '', role: 'staff' },
    fieldsByReason: { already_member: 'email' },
    shouldResetOnSuccess: true,
    async onSubmit(values) {
      try {
        linkSheet.openSheet(await createInvite(values));
      } catch (error) {
        setIsUpgradeOpen(isSeatLimitError(error));
        throw error;
      }
    },
  });
  useDiscardGuard(form);
  const { field: roleField } = useController({ control: form.control, name: 'role' });
  const role = roleField.value ?? 'staff';

  return (
    <Screen
      header={<NavigationBar title="Invite someone" isModal />}
      footer={<SubmitButton form={form} label="Send invite" onPress={submitForm} />}
    >
      <ScrollContent>
        <ReadOnlyBanner />
        <FormInput form={form} {...MEMBER_INPUT_PROPS.name} nextName="email" />
        <FormInput
          form={form}
          {...EMAIL_INPUT_PROPS}
          nextName="phone"

          autoComplete="off"
        />
        <Field label="Role" hint={ROLE_HINTS[role]}>
          <SegmentedPicker
            label="Role"
            options={ROLE_OPTIONS}
            value={role}
            onChange={roleField.onChange}
          />
        </Field>
        <FormInput form={form} {...MEMBER_INPUT_PROPS.phone} nextName="payrollId" />
        <FormInput form={form} {...MEMBER_INPUT_PROPS.payrollId} onSubmitEditing={submitForm} />
        <Button
          label="Paste a whole list instead"
          icon={ClipboardPaste}
          variant="link"
          onPress={() => navigation.replace('ImportStaff')}
        />
      </ScrollContent>
      <UpgradeSheet
        isOpen={isUpgradeOpen}
        onClose={() => setIsUpgradeOpen(false)}
        onUpgrade={submitForm}
      />
      {linkSheet.item && (
        <InviteLinkSheet invite={linkSheet.item} {...linkSheet.sheetProps}>
          <Row gap="sm" canWrap>
            <Button
              label="Invite another"
              variant="secondary"
              isFlexible
              onPress={linkSheet.sheetProps.onClose}
            />
            <Button
              label="Done"
              variant="secondary"
              isFlexible
              onPress={() => navigation.goBack()}
            />
          </Row>
        </InviteLinkSheet>
      )}
    </Screen>
  );
}
