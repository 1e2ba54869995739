import { useNavigation } from '@react-navigation/native';
import FileClock from 'lucide-react-native/icons/file-clock';
import SearchX from 'lucide-react-native/icons/search-x';

import { EmptyState } from '../../ui';

interface TimesheetEmptyStateProps {
  /** Whether the period has lines that the filter excludes. */
  isFiltered: boolean;
  onClearFilter: () => void;
}

export function TimesheetEmptyState({ isFiltered, onClearFilter }: TimesheetEmptyStateProps) {
  const navigation = useNavigation();
  return isFiltered ? (
    <EmptyState
      icon={SearchX}
      tone="neutral"
      title="No matching hours"
      message="Nothing in this period matches your filters."
      action={{ label: 'Clear filters', variant: 'secondary', onPress: onClearFilter }}
    />
  ) : (
    <EmptyState
      icon={FileClock}
      title="No hours in this period"
      message="Hours appear here as staff clock in and out."
      action={{
        label: 'See shifts',
        variant: 'secondary',
        onPress: () => navigation.navigate('AdminTabs', { screen: 'ShiftsTab' }),
      }}
    />
  );
}
