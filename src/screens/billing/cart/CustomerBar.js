import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCartActions, useCartSelector } from '../../../hooks/useCart';
import { colors, sizes, spacing } from '../../../theme';
import { AppIcon, AppText, IconAction, Tag, Touchable } from '../../../widgets';
import { getDuesTag } from '../../customers/duesTag';
import { useCartEnvironment, useOpenCartSheet } from './cartContext';

/** The open cart's customer with their dues, or the way to add one. */
export const CustomerBar = () => {
  const { t } = useTranslation('billing');
  const openSheet = useOpenCartSheet();
  const { setCartCustomer } = useCartActions();
  const { customer } = useCartEnvironment();
  const savedName = useCartSelector(carts => carts.open.customerName);
  const name = savedName && (customer?.name ?? savedName);
  const duesTag = name && customer && getDuesTag(customer, t);

  return (
    <View style={styles.bar}>
      <Touchable
        label={name ? t('customer.change', { name }) : t('customer.add')}
        style={[styles.button, !name && styles.wideButton]}
        onPress={() => openSheet('customer')}
      >
        <AppIcon name="account-outline" color="secondaryText" />
        <AppText numberOfLines={1} color={name ? 'text' : 'secondaryText'} style={styles.name}>
          {name ?? t('common:labels.walkIn')}
        </AppText>
        {duesTag && <Tag {...duesTag} />}
        {!name && (
          <AppText variant="strong" color="primary">
            {t('customer.add')}
          </AppText>
        )}
      </Touchable>
      {name && (
        <IconAction
          icon="close"
          color="secondaryText"
          label={t('customer.remove')}
          onPress={() => setCartCustomer({ customer: null })}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.card,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.lg,
  },
  wideButton: { paddingRight: spacing.lg },
  name: { flex: 1 },
});
