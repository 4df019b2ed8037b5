import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { RadioRow } from '../controls/ChoiceRows';
import { BottomSheet } from './BottomSheet';
import { PickerSheet } from './PickerSheet';

const MAX_UNSEARCHABLE_OPTION_COUNT = 12;

const filterOptions = (options, searchText) => {
  const text = searchText.trim().toLowerCase();
  return options.filter(({ label, description }) =>
    `${label} ${description ?? ''}`.toLowerCase().includes(text)
  );
};

/** A sheet for one choice among `options`. It closes on selection. A long list gets a search. */
export const OptionSheet = ({ options, value, onSelect, ...sheetProps }) => {
  const [searchText, setSearchText] = useState('');

  const renderOption = (option, style) => (
    <RadioRow
      key={String(option.value)}
      label={option.label}
      description={option.description}
      isSelected={option.value === value}
      onPress={() => {
        sheetProps.onClose();
        onSelect(option.value);
      }}
      style={style}
    />
  );

  return options.length > MAX_UNSEARCHABLE_OPTION_COUNT ? (
    <PickerSheet
      autoFocus={false}
      searchText={searchText}
      onSearchTextChange={setSearchText}
      query={{ data: filterOptions(options, searchText) }}
      keyExtractor={option => String(option.value)}
      renderItem={({ item }) => renderOption(item, styles.listOption)}
      {...sheetProps}
    />
  ) : (
    <BottomSheet {...sheetProps}>
      <View role="radiogroup">{options.map(option => renderOption(option))}</View>
    </BottomSheet>
  );
};

const styles = StyleSheet.create({
  listOption: { paddingHorizontal: spacing.lg },
});
