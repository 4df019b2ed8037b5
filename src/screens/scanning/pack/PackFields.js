import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatExpiry, formatMoney } from '../../../localization';
import { colors, radius, spacing } from '../../../theme';
import { AppIcon, AppText, Inline } from '../../../widgets';

const FORMATTERS = {
  name: String,
  batchNo: String,
  expiry: formatExpiry,
  mrpPaise: formatMoney,
  unitsPerPack: String,
};

const PackField = ({ field, pack, style }) => {
  const { t } = useTranslation('scanning');
  const value = pack?.[field] ?? null;
  const isUncertain = Boolean(pack?.lowConfidenceFields.includes(field));
  const label = t(`pack.fields.${field}`);
  const text = value === null ? t('pack.unread') : FORMATTERS[field](value);
  return (
    <View
      accessible
      aria-label={[label, text, isUncertain && t('reasons.checkPack')].filter(Boolean).join(', ')}
      style={[styles.field, isUncertain && styles.uncertain, style]}
    >
      <Inline gap="xs">
        <AppText variant="caption" color={isUncertain ? 'warning' : 'secondaryText'}>
          {label}
        </AppText>
        {value !== null && (
          <AppIcon
            name={isUncertain ? 'alert-outline' : 'check-circle-outline'}
            size={14}
            color={isUncertain ? 'warning' : 'success'}
          />
        )}
      </Inline>
      <AppText
        variant={value === null ? 'body' : 'strong'}
        color={value === null ? 'secondaryText' : 'text'}
        numberOfLines={2}
      >
        {text}
      </AppText>
    </View>
  );
};

/** What has been read from a pack so far. `pack` is null before the first reading. */
export const PackFields = ({ pack }) => (
  <View style={styles.grid}>
    <PackField field="name" pack={pack} style={styles.wide} />
    {['batchNo', 'expiry', 'mrpPaise', 'unitsPerPack'].map(field => (
      <PackField key={field} field={field} pack={pack} />
    ))}
  </View>
);

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  field: {
    flexGrow: 1,
    flexBasis: '40%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
    backgroundColor: colors.background,
  },
  wide: { flexBasis: '100%' },
  uncertain: { backgroundColor: colors.warningTint },
});
