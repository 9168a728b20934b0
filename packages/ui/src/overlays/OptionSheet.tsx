import { Fragment, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { StateMessage } from '../feedback/StateMessage';
import { filterOptions, type Option } from '../inputs/options';
import { SearchInput } from '../inputs/SearchInput';
import { List } from '../lists/List';
import { useLabels } from '../theme/labels';
import { useGutters } from '../theme/useGutters';
import { Sheet, type SheetProps } from './Sheet';

export interface OptionSheetProps<Value extends string> extends Pick<
  SheetProps,
  'footer' | 'onClose' | 'subtitle' | 'title'
> {
  options: readonly Option<Value>[];
  /** Adds a search input and virtualises the rows. Defaults to true for a long list. */
  searchable?: boolean;
}

const MAX_SHORT_LIST_LENGTH = 12;

export function OptionSheet<Value extends string>({
  options,
  searchable,
  renderOption,
  ...sheetProps
}: OptionSheetProps<Value> & {
  renderOption: (option: Option<Value>) => ReactNode;
}): ReactNode {
  const labels = useLabels();
  const gutters = useGutters();
  const [query, setQuery] = useState('');
  const hasSearch = searchable ?? options.length > MAX_SHORT_LIST_LENGTH;
  const emptyState = <StateMessage icon="magnify" title={labels.noMatch} />;

  if (!hasSearch) {
    return (
      <Sheet testID="option-picker" width={440} {...sheetProps}>
        <View>
          {options.map((option) => (
            <Fragment key={option.value}>{renderOption(option)}</Fragment>
          ))}
          {options.length === 0 && emptyState}
        </View>
      </Sheet>
    );
  }
  return (
    <Sheet testID="option-picker" scroll={false} {...sheetProps}>
      <View style={{ paddingHorizontal: gutters.card }}>
        <SearchInput label={labels.search} value={query} onChange={setQuery} />
      </View>
      <List
        // Remounting resets the scroll offset for each new result.
        key={query}
        appearance="plain"
        data={filterOptions(options, query)}
        keyExtractor={(option) => option.value}
        renderItem={({ item }) => renderOption(item)}
        ListEmptyComponent={emptyState}
      />
    </Sheet>
  );
}
