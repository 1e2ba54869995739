import {
  callables,
  evaluateStaffList,
  hasRowProblem,
  isRowInvitable,
  LIMITS,
  markExistingMembers,
  type StaffListRow,
} from '@dutymark/domain';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { FormError, FormInput, useDiscardGuard, useSchemaForm } from '../../components/form';
import { QueryView } from '../../components/QueryView';
import { ReadOnlyBanner } from '../../components/ReadOnlyBanner';
import { useMembers } from '../../data/members';
import type { ScreenProps } from '../../routes';
import { Button, NavigationBar, Screen, ScrollContent, Text } from '../../ui';
import { ImportActions } from './ImportActions';
import { ImportPreview } from './ImportPreview';
import { ImportProgress } from './ImportProgress';
import { ImportResult } from './ImportResult';
import { useStaffImport } from './useStaffImport';

const HEADER = <NavigationBar title="Paste a list" isModal />;
const PLACEHOLDER = 'Name, Email, Phone\nAna Sousa, ana@example.com, 07700 900123';

export function ImportStaffScreen({ navigation }: ScreenProps<'ImportStaff'>) {
  const membersResult = useMembers();
  const { importRows, invites, progress } = useStaffImport();
  // Null while the text is being edited.
  const [parsedRows, setParsedRows] = useState<StaffListRow[] | null>(null);
  const rows = markExistingMembers(parsedRows ?? [], membersResult.data ?? []);
  const emails = rows.filter(isRowInvitable).map(({ email }) => email);

  const { form, submitForm, isSubmitting } = useSchemaForm({
    schema: callables.importStaff.request.pick({ text: true }),
    defaultValues: { text: '' },
    onSubmit: ({ text }) => importRows(text, emails),
  });
  useDiscardGuard(form);

  async function previewList(): Promise<void> {
    if (await form.trigger('text', { shouldFocus: true })) {
      setParsedRows(evaluateStaffList(form.getValues('text')));
    }
  }

  function editList(): void {
    form.reset(undefined, { keepValues: true, keepDirty: true });
    setParsedRows(null);
  }

  if (parsedRows === null) {
    return (
      <Screen
        header={HEADER}
        footer={<Button label="Preview" onPress={() => void previewList()} />}
      >
        <ScrollContent>
          <ReadOnlyBanner />
          <Text tone="muted">
            Copy names and emails from a spreadsheet, or type one person a line. You’ll check the
            list before anything is sent.
          </Text>
          <FormInput
            form={form}
            name="text"
            label="Staff list"
            hint={`Up to ${LIMITS.importRowCount} people. Columns headed Phone or Payroll ID are imported too.`}
            placeholder={PLACEHOLDER}
            multiline
            autoCapitalize="none"
            autoCorrect={false}
            style={styles.input}
          />
        </ScrollContent>
      </Screen>
    );
  }
  if (isSubmitting) {
    return (
      <Screen header={HEADER}>
        <ImportProgress {...progress} />
      </Screen>
    );
  }
  if (form.formState.isSubmitSuccessful) {
    return (
      <Screen header={HEADER} footer={<Button label="Done" onPress={() => navigation.goBack()} />}>
        <ImportResult
          invites={invites}
          problemCount={rows.filter(hasRowProblem).length}
          onEdit={editList}
        />
      </Screen>
    );
  }
  return (
    <Screen
      header={HEADER}
      footer={
        <>
          <FormError form={form} />
          <ImportActions
            members={membersResult.data}
            inviteCount={emails.length}
            onEdit={editList}
            onSubmit={submitForm}
          />
        </>
      }
    >
      <QueryView result={membersResult}>
        {(members) => <ImportPreview rows={rows} members={members} />}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ input: { minHeight: 220 } });
