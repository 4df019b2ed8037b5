import { useTranslation } from 'react-i18next';

import { RouteName } from '../../navigation/routeNames';
import { Card, IconTile, ListRow, Screen, ScrollBody } from '../../widgets';
import { OwnerOnlyScreen } from '../shared/OwnerOnlyScreen';

import { ImportFlow } from './ImportFlow';
import { ICONS_BY_KIND } from './importTexts';
import { Introduction } from './Introduction';

const KindChooser = ({ navigation }) => {
  const { t } = useTranslation('importing');
  const openImport = kind =>
    kind === 'purchase'
      ? navigation.navigate(RouteName.IMPORT_PURCHASE)
      : navigation.push(RouteName.IMPORT, { kind });

  return (
    <Screen title={t('title')}>
      <ScrollBody>
        <Introduction
          icon="tray-arrow-down"
          heading={t('chooser.heading')}
          message={t('chooser.message')}
        />
        <Card isFlush>
          {Object.entries(ICONS_BY_KIND).map(([kind, icon]) => (
            <ListRow
              key={kind}
              hasChevron
              leading={<IconTile icon={icon} />}
              title={t(`kinds.${kind}.title`)}
              subtitle={t(`kinds.${kind}.description`)}
              onPress={() => openImport(kind)}
            />
          ))}
        </Card>
      </ScrollBody>
    </Screen>
  );
};

/** Imports stock, customers or another store's catalogue. Without a `kind`, it offers each. */
export const ImportScreen = ({ navigation, route }) => {
  const { t } = useTranslation('importing');
  const kind = route.params?.kind;
  return (
    <OwnerOnlyScreen title={t('title')}>
      {kind ? <ImportFlow key={kind} kind={kind} /> : <KindChooser navigation={navigation} />}
    </OwnerOnlyScreen>
  );
};
