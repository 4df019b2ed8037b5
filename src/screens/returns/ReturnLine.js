import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isExpired } from '../../domain/dates';
import { countReturnableUnits } from '../../domain/saleReturn';
import { useToday } from '../../hooks/useToday';
import { formatMoney, formatQuantity, joinDetails } from '../../localization';
import { colors, spacing } from '../../theme';
import {
  AppText,
  Button,
  FilterChips,
  Inline,
  ListRow,
  QuantityStepper,
  Stack,
} from '../../widgets';
import { describeBatchNo, describeExpiry } from '../shared/batchText';

const ReturnControls = ({ line, item: { quantity, isRestocked }, onChange }) => {
  const { t } = useTranslation('returns');
  const { name, unitsPerPack } = line;
  const returnableQuantity = countReturnableUnits(line);
  const pack = formatQuantity(unitsPerPack, line);
  return (
    <Stack gap="xs" style={styles.controls}>
      <Inline isWrapping>
        <QuantityStepper
          label={t('quantity', { name })}
          value={quantity}
          maximum={returnableQuantity}
          displayText={quantity > 0 ? formatQuantity(quantity, line) : '0'}
          onChange={newQuantity => onChange({ quantity: newQuantity })}
        />
        {unitsPerPack > 1 && quantity + unitsPerPack < returnableQuantity && (
          <Button
            isCompact
            variant="outline"
            label={t('addPack', { pack })}
            accessibilityLabel={t('addPackLabel', { pack, name })}
            onPress={() => onChange({ quantity: quantity + unitsPerPack })}
          />
        )}
        {quantity < returnableQuantity && returnableQuantity > 1 && (
          <Button
            isCompact
            variant="outline"
            label={t('wholeLine')}
            accessibilityLabel={t('wholeLineLabel', { name })}
            onPress={() => onChange({ quantity: returnableQuantity })}
          />
        )}
      </Inline>
      {quantity > 0 && (
        <FilterChips
          isWrapping
          value={isRestocked}
          onChange={value => onChange({ isRestocked: value })}
          options={[
            { value: true, label: t('restock'), icon: 'package-variant' },
            { value: false, label: t('writeOff'), icon: 'trash-can-outline' },
          ]}
        />
      )}
    </Stack>
  );
};

/** A sold `line` with the controls of its return `item`. `onChange` receives changed item fields. */
export const ReturnLine = ({ line, item, grossPaise, onChange }) => {
  const { t } = useTranslation('returns');
  const today = useToday();
  const isReturnable = countReturnableUnits(line) > 0;
  const returnedText = t('returned', { quantity: formatQuantity(line.returnedQuantity, line) });
  const expiredTag = isExpired(line.expiry, today) && { label: t('expired'), tone: 'danger' };
  return (
    <View style={styles.line}>
      <ListRow
        title={line.name}
        subtitle={joinDetails(describeBatchNo(line, t), describeExpiry(line.expiry, t))}
        value={item.quantity > 0 ? formatMoney(grossPaise) : undefined}
        tag={isReturnable ? expiredTag : { label: t('fullyReturned'), icon: 'check' }}
        isMuted={!isReturnable}
      >
        <AppText variant="small" color="secondaryText">
          {joinDetails(
            t('sold', { quantity: formatQuantity(line.quantity, line) }),
            isReturnable && line.returnedQuantity > 0 && returnedText
          )}
        </AppText>
      </ListRow>
      {isReturnable && <ReturnControls line={line} item={item} onChange={onChange} />}
    </View>
  );
};

const styles = StyleSheet.create({
  line: { borderBottomWidth: 1, borderColor: colors.border, backgroundColor: colors.card },
  controls: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
