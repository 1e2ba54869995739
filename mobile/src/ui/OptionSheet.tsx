import { spacing } from '@dutymark/theme';
import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import Check from 'lucide-react-native/icons/check';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useServices } from '../services/ServicesContext';
import { EmptyState } from './EmptyState';
import { Column } from './layout';
import { ListRow } from './ListRow';
import { isSearchMatch, SearchField } from './SearchField';
import { Sheet, SheetHeading } from './Sheet';
import { SheetModal } from './SheetModal';
import { useTheme } from './useTheme';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  isDisabled?: boolean;
}

interface OptionSheetProps<Value> {
  title: string;
  subtitle?: string;
  isOpen: boolean;
  onClose: () => void;
  options: Option<Value>[];
  value?: Value;
  /** Called after `onClose`. */
  onSelect: (value: Value) => void;
  /** Content above the options. */
  header?: ReactNode;
}

interface SearchableOptionsProps<Value> {
  options: Option<Value>[];
  renderOption: (option: Option<Value>) => ReactElement;
}

const MAX_UNSEARCHED_OPTION_COUNT = 8;

function SearchableOptions<Value>({ options, renderOption }: SearchableOptionsProps<Value>) {
  const insets = useSafeAreaInsets();
  const [searchText, setSearchText] = useState('');
  return (
    <>
      <SearchField label="Search" value={searchText} onChangeText={setSearchText} />
      <BottomSheetFlatList
        data={options.filter(({ label, description = '' }) =>
          isSearchMatch(`${label} ${description}`, searchText),
        )}
        keyExtractor={(option: Option<Value>) => String(option.value)}
        renderItem={({ item }: { item: Option<Value> }) => renderOption(item)}
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            tone="neutral"
            title="No matches"
            message="Check the spelling or try fewer words."
          />
        }
        keyboardShouldPersistTaps="handled"
        style={styles.options}
        contentContainerStyle={{ paddingBottom: insets.bottom + spacing.md }}
      />
    </>
  );
}

/** Picks one option. A long list is virtualized and has a search field. */
export function OptionSheet<Value extends string | number | null>({
  options,
  value,
  onSelect,
  header,
  isOpen,
  ...headingProps
}: OptionSheetProps<Value>) {
  const { colors } = useTheme();
  const { haptics } = useServices();

  function selectOption(option: Option<Value>): void {
    haptics.playEffect('selection');
    headingProps.onClose();
    onSelect(option.value);
  }

  function renderOption(option: Option<Value>) {
    const isChecked = option.value === value;
    return (
      <ListRow
        key={String(option.value)}
        title={option.label}
        titleTone={option.isDisabled ? 'muted' : undefined}
        subtitle={option.description}
        leading={option.leading}
        trailing={isChecked ? <Check size={20} color={colors.accent} /> : (option.trailing ?? null)}
        isChecked={isChecked}
        onPress={option.isDisabled ? undefined : () => selectOption(option)}
      />
    );
  }

  if (options.length <= MAX_UNSEARCHED_OPTION_COUNT) {
    return (
      <Sheet {...headingProps} isOpen={isOpen}>
        {header}
        <View style={styles.options}>{options.map(renderOption)}</View>
      </Sheet>
    );
  }

  return (
    <SheetModal isOpen={isOpen} onClose={headingProps.onClose} isFullHeight>
      <Column
        role="dialog"
        aria-modal
        aria-label={headingProps.title}
        onAccessibilityEscape={headingProps.onClose}
        gap="md"
        isFlexible
        style={styles.content}
      >
        <SheetHeading {...headingProps} />
        {header}
        <SearchableOptions options={options} renderOption={renderOption} />
      </Column>
    </SheetModal>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter },
  options: { marginHorizontal: -spacing.gutter },
});
