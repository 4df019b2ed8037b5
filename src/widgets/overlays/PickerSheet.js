import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { SearchField } from '../inputs/SearchField';
import { DividerLine } from '../layout/DividerLine';
import { QueryList } from '../states/QueryList';
import { BottomSheet } from './BottomSheet';

/** A sheet with a search field above a `QueryList`, which takes the remaining props. */
export const PickerSheet = ({
  title,
  onClose,
  isVisible,
  searchText,
  onSearchTextChange,
  searchPlaceholder,
  autoFocus = true,
  header,
  footer,
  children,
  ...listProps
}) => {
  const { t } = useTranslation();
  return (
    <BottomSheet isTall isScrollable={false} {...{ title, onClose, isVisible, footer }}>
      <View style={styles.search}>
        <SearchField
          autoFocus={autoFocus}
          value={searchText}
          onChangeText={onSearchTextChange}
          placeholder={searchPlaceholder ?? t('actions.search')}
        />
      </View>
      {header}
      <DividerLine />
      <QueryList searchText={searchText} {...listProps} />
      {children}
    </BottomSheet>
  );
};

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.md },
});
