import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radius, sizes, spacing } from '../../theme';
import { AppIcon } from '../content/AppIcon';
import { IconAction } from '../controls/IconAction';
import { BareInput } from './BareInput';

const MAX_SEARCH_LENGTH = 200;

/** A controlled search input. `placeholder` is also its accessible name. */
export const SearchField = ({
  value,
  onChangeText,
  placeholder,
  onFocus,
  onBlur,
  style,
  ...props
}) => {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.frame, isFocused && styles.focused, style]}>
      <AppIcon name="magnify" color={isFocused ? 'text' : 'secondaryText'} />
      <BareInput
        role="searchbox"
        aria-label={placeholder}
        autoCapitalize="none"
        enterKeyHint="search"
        maxLength={MAX_SEARCH_LENGTH}
        placeholder={placeholder}
        value={value}
        onChangeText={onChangeText}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={styles.input}
        {...props}
      />
      {value ? (
        <IconAction
          icon="close-circle"
          color="secondaryText"
          label={t('inputs.clearSearch')}
          onPress={() => onChangeText('')}
          style={styles.clearButton}
        />
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    paddingLeft: 10,
    borderRadius: radius.control,
    borderWidth: 2,
    borderColor: colors.panel,
    backgroundColor: colors.panel,
  },
  focused: { borderColor: colors.primary, backgroundColor: colors.card },
  input: { flex: 1, minHeight: sizes.minimumTouchTarget, paddingLeft: spacing.sm },
  clearButton: { width: sizes.minimumTouchTarget, height: sizes.minimumTouchTarget },
});
