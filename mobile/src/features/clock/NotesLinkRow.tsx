import { formatCount } from '@dutymark/domain';
import { useNavigation } from '@react-navigation/native';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';

import { IconTile, ListRow, RowGroup } from '../../ui';
import type { NoteEntry } from './noteEntries';
import { useNoteEntries } from './useNoteEntries';

function formatNoteCount(entries: NoteEntry[]): string {
  const noteCount = formatCount(entries.length, 'note');
  const unsentCount = entries.filter(({ delivery }) => delivery.status !== 'sent').length;
  return unsentCount === 0 ? noteCount : `${noteCount} · ${unsentCount} not sent yet`;
}

export function NotesLinkRow({ shiftId }: { shiftId: string }) {
  const navigation = useNavigation();
  const { entries } = useNoteEntries(shiftId);
  return (
    <RowGroup>
      <ListRow
        title="Shift notes"
        subtitle={entries.length === 0 ? 'Add a note' : formatNoteCount(entries)}
        leading={<IconTile icon={NotebookPen} />}
        onPress={() => navigation.navigate('Notes', { shiftId })}
      />
    </RowGroup>
  );
}
