import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { ListRow } from '../content/ListRow';
import { IconAction } from '../controls/IconAction';
import { BottomSheet } from './BottomSheet';

/** An overflow button that lists `actions` in a sheet. Falsy entries are skipped. */
export const ActionMenu = ({ title, label, actions, style }) => {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const availableActions = actions.filter(Boolean);
  if (availableActions.length === 0) {
    return null;
  }

  return (
    <>
      <IconAction
        icon="dots-vertical"
        label={label ?? t('actions.more')}
        onPress={() => setIsOpen(true)}
        style={style}
      />
      {isOpen && (
        <BottomSheet title={title ?? t('actions.more')} onClose={() => setIsOpen(false)}>
          <View style={styles.actions}>
            {availableActions.map(action => (
              <ListRow
                key={action.label}
                title={action.label}
                icon={action.icon}
                color={action.isDestructive ? 'danger' : undefined}
                onPress={() => {
                  setIsOpen(false);
                  action.onPress();
                }}
              />
            ))}
          </View>
        </BottomSheet>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  actions: { marginHorizontal: -spacing.lg },
});
