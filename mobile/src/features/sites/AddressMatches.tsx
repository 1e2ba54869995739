import { formatCoordinates } from '@dutymark/domain';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import Info from 'lucide-react-native/icons/info';
import MapPin from 'lucide-react-native/icons/map-pin';

import type { AddressMatch } from '../../services/services';
import { useServices } from '../../services/ServicesContext';
import { Banner, IconTile, ListRow, RowGroup } from '../../ui';

const MIN_QUERY_LENGTH = 3;
const MAX_MATCH_COUNT = 4;

interface AddressMatchesProps {
  query: string;
  hasPin: boolean;
  onSelect: (match: AddressMatch, label: string) => void;
}

export function AddressMatches({ query, hasPin, onSelect }: AddressMatchesProps) {
  const { addressSearch } = useServices();
  const isSearchable = query.trim().length >= MIN_QUERY_LENGTH;
  const { data: matches = [], isPending } = useQuery({
    queryKey: ['addressMatches', query],
    queryFn: () => addressSearch.findMatches(query),
    enabled: isSearchable,
    placeholderData: keepPreviousData,
  });

  if (!isSearchable || isPending) {
    return null;
  }
  if (matches.length === 0) {
    const nextStep = hasPin
      ? 'Check that the pin is still in the right place.'
      : 'To place the pin, use your location, or paste coordinates or a full map link first.';
    return (
      <Banner tone="info" icon={Info} message={`We’ll keep this address as typed. ${nextStep}`} />
    );
  }
  return (
    <RowGroup>
      {matches.slice(0, MAX_MATCH_COUNT).map((match) => {
        const label = match.address ?? formatCoordinates(match);
        return (
          <ListRow
            key={label}
            title={label}
            subtitle={match.address ? undefined : 'Place the pin here'}
            leading={<IconTile icon={MapPin} />}
            onPress={() => onSelect(match, label)}
          />
        );
      })}
    </RowGroup>
  );
}
