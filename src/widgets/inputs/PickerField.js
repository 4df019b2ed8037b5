import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../../theme';
import { AppIcon } from '../content/AppIcon';
import { AppText } from '../content/AppText';
import { IconAction } from '../controls/IconAction';
import { Touchable } from '../controls/Touchable';
import { FieldLayout } from './FieldLayout';
import { InputFrame } from './InputFrame';

/** A labelled field that shows a choice as `text` and calls `onPress` to change it. */
export const PickerField = ({
  label,
  text,
  placeholder,
  icon = 'chevron-down',
  onPress,
  onClear,
  isHighlighted,
  isDisabled,
  ...layoutProps
}) => {
  const { t } = useTranslation();
  const canClear = Boolean(text && onClear && !isDisabled);
  return (
    <FieldLayout label={label} {...layoutProps}>
      <InputFrame hasError={Boolean(layoutProps.error)} {...{ isHighlighted, isDisabled }}>
        <Touchable
          label={label}
          aria-valuetext={text || undefined}
          disabled={isDisabled}
          onPress={() => onPress()}
          style={styles.button}
        >
          <AppText color={text ? 'text' : 'secondaryText'} numberOfLines={2} style={styles.text}>
            {text || (placeholder ?? t('inputs.choose'))}
          </AppText>
          {!canClear && <AppIcon name={icon} size={22} color="secondaryText" />}
        </Touchable>
        {canClear && (
          <IconAction
            icon="close"
            color="secondaryText"
            label={t('inputs.clearField', { label })}
            onPress={onClear}
          />
        )}
      </InputFrame>
    </FieldLayout>
  );
};

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
  },
  text: { flex: 1 },
});
