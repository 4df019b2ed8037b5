import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsTablet } from '../../hooks/useIsTablet';
import { colors } from '../../theme';
import { EmptyState } from '../states/EmptyState';
import { DetailPaneContext } from './layoutContexts';

/** `list` beside `detail` on a tablet, and `list` alone on a phone. */
export const TwoPane = ({ list, detail, placeholder, listWidth = 400, style }) => {
  const { t } = useTranslation();
  const isTablet = useIsTablet();
  return (
    <View style={[styles.panes, style]}>
      <View style={isTablet ? [styles.list, { width: listWidth }] : styles.pane}>{list}</View>
      {isTablet && (
        <View style={styles.pane}>
          <DetailPaneContext value>
            {detail || (
              <EmptyState
                icon={placeholder?.icon ?? 'gesture-tap'}
                tone="neutral"
                message={placeholder?.title ?? t('states.selectItem')}
              />
            )}
          </DetailPaneContext>
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row', backgroundColor: colors.background },
  pane: { flex: 1 },
  list: { maxWidth: '50%', borderRightWidth: 1, borderColor: colors.border },
});
