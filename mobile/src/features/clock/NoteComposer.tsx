import { isShiftClosed, noteTextSchema, type Shift } from '@dutymark/domain';
import { sizes, spacing } from '@dutymark/theme';
import { useFocusEffect } from '@react-navigation/native';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import { useOutbox, useOutboxSelector } from '../../data/outbox';
import { IconButton, SectionHeading, TextField } from '../../ui';
import { createOutboxFields } from './createOutboxFields';

const STORAGE_ERROR_MESSAGE =
  'Your phone couldn’t save this. Keep the app open until your notes have sent.';

export function NoteComposer({ shift, title }: { shift: Shift; title: string }) {
  const outbox = useOutbox();
  const { text, isSaved, hasStorageError } = useOutboxSelector((state) => ({
    text: state.drafts[shift.id]?.request.text ?? '',
    isSaved: state.drafts[shift.id] === state.savedDrafts[shift.id],
    hasStorageError: state.hasStorageError,
  }));
  const isBlank = text.trim() === '';
  const textError = isBlank ? undefined : noteTextSchema.safeParse(text).error?.issues[0]?.message;
  const canSubmit = !isBlank && textError === undefined;

  useFocusEffect(useCallback(() => () => void outbox.synchronizeStorage(), [outbox]));

  function handleChangeText(changedText: string): void {
    const request = { ...createOutboxFields(shift), text: changedText };
    outbox.updateDraft({ request, shouldSubmitOnClose: !isShiftClosed(shift, request.deviceTime) });
  }

  return (
    <>
      {/* A blank detail keeps the heading's height, so the field does not move during typing. */}
      <SectionHeading title={title} detail={isSaved && !isBlank ? 'Draft saved' : ' '} />
      <TextField
        label="Note"
        isLabelHidden
        placeholder="Write a note"
        multiline
        value={text}
        onChangeText={handleChangeText}
        error={textError ?? (hasStorageError ? STORAGE_ERROR_MESSAGE : undefined)}
        style={styles.input}
        trailing={
          <View style={styles.action}>
            <IconButton
              label="Add note"
              icon={ArrowUp}
              variant={canSubmit ? 'primary' : 'plain'}
              isDisabled={!canSubmit}
              onPress={() => void outbox.submitDraft(shift.id)}
            />
          </View>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: sizes.largeControl, paddingVertical: 22 },
  action: { marginRight: spacing.xs },
});
