import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useIsOwner } from '../../hooks/useIsOwner';
import { useIsTablet } from '../../hooks/useIsTablet';
import { spacing } from '../../theme';
import { Card, IconTile, ListRow, Screen, ScrollBody, SectionHeading, Stack } from '../../widgets';
import { listMenuSections } from './menuSections';

/** Links to every screen that has no tab, by role. */
export const MenuScreen = ({ navigation }) => {
  const { t } = useTranslation('home');
  const isOwner = useIsOwner();
  const isTablet = useIsTablet();
  return (
    <Screen title={t('menu.title')}>
      <ScrollBody isWide={isTablet} contentContainerStyle={isTablet && styles.grid}>
        {listMenuSections({ isOwner }).map(section => (
          <Stack key={section.key} gap="xs" style={isTablet && styles.cell}>
            <SectionHeading title={t(`menu.sections.${section.key}`)} />
            <Card isFlush>
              {section.items.map(({ key, route, icon }) => (
                <ListRow
                  key={key}
                  hasChevron
                  leading={<IconTile icon={icon} />}
                  label={t(`menu.${key}.title`)}
                  title={t(`menu.${key}.title`)}
                  subtitle={t(`menu.${key}.description`)}
                  onPress={() => navigation.navigate(route)}
                />
              ))}
            </Card>
          </Stack>
        ))}
      </ScrollBody>
    </Screen>
  );
};

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 0, padding: spacing.sm },
  cell: { width: '50%', padding: spacing.sm },
});
