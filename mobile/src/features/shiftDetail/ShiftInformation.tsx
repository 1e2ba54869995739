import {
  formatCoordinates,
  formatDistance,
  formatDuration,
  hasAttendance,
  type Shift,
  type Site,
} from '@dutymark/domain';
import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Coffee from 'lucide-react-native/icons/coffee';
import MapPin from 'lucide-react-native/icons/map-pin';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';

import { IconTile, ListRow, RowGroup, SectionHeading, Text } from '../../ui';

interface ShiftInformationProps {
  shift: Shift;
  /** Undefined until the sites have loaded. */
  site: Site | undefined;
  hasNotes: boolean;
}

export function ShiftInformation({ shift, site, hasNotes }: ShiftInformationProps) {
  const navigation = useNavigation();
  return (
    <>
      <SectionHeading title="Details" />
      <RowGroup>
        {shift.instructions !== null && (
          <ListRow title="Instructions" leading={<IconTile icon={ClipboardList} />}>
            <Text selectable>{shift.instructions}</Text>
          </ListRow>
        )}
        {shift.unpaidBreakMin > 0 && (
          <ListRow
            title="Unpaid break"
            subtitle={`${formatDuration(shift.unpaidBreakMin)}, deducted at clock-out`}
            leading={<IconTile icon={Coffee} />}
          />
        )}
        <ListRow
          title={site?.address ?? shift.siteName}
          subtitle={site && `${formatCoordinates(site)} · ${formatDistance(site.radiusM)} radius`}
          leading={<IconTile icon={MapPin} />}
        />
        {(hasNotes || hasAttendance(shift)) && (
          <ListRow
            title="Notes"
            leading={<IconTile icon={NotebookPen} />}
            onPress={() => navigation.navigate('Notes', { shiftId: shift.id })}
          />
        )}
      </RowGroup>
    </>
  );
}
