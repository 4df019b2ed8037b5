import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../theme';
import { AppText } from '../content/AppText';
import { IconAction } from '../controls/IconAction';
import { HeaderTitle } from './HeaderTitle';
import { SyncIndicator } from './SyncIndicator';

/** The white top of a `Screen`: back arrow, title, sync status and actions, then `toolbar`. */
export const ScreenHeader = ({
  title,
  titleContent,
  subtitle,
  actions,
  toolbar,
  onBack,
  hasSyncStatus,
  topInset,
}) => {
  const { t } = useTranslation();
  return (
    <View style={[styles.header, { paddingTop: topInset }]}>
      <View style={styles.bar}>
        {onBack ? (
          <IconAction
            icon="arrow-left"
            label={t('actions.back')}
            onPress={onBack}
            style={styles.backButton}
          />
        ) : null}
        <View style={styles.titles}>
          {titleContent ?? <HeaderTitle title={title} />}
          {subtitle ? (
            <AppText variant="small" color="secondaryText" numberOfLines={1}>
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {hasSyncStatus && <SyncIndicator isCompact={Boolean(actions)} />}
        {actions ? <View style={styles.actions}>{actions}</View> : null}
      </View>
      {toolbar ? <View style={styles.toolbar}>{toolbar}</View> : null}
    </View>
  );
};

const styles = StyleSheet.create({
  header: { borderBottomWidth: 1, borderColor: colors.border, backgroundColor: colors.card },
  bar: { flexDirection: 'row', alignItems: 'center', minHeight: 62, paddingHorizontal: spacing.lg },
  backButton: { marginLeft: -spacing.md },
  titles: { flex: 1, marginRight: spacing.sm, paddingVertical: spacing.xs },
  actions: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.sm },
  toolbar: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
