import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useIsOwner } from '../../hooks/useIsOwner';
import { RouteName } from '../../navigation/routeNames';
import { Card, IconTile, ListRow, SectionHeading } from '../../widgets';

/** The first steps in a store that has no medicines. */
export const FirstStockCard = () => {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const isOwner = useIsOwner();
  return (
    <>
      <SectionHeading title={t('firstStock.title')} />
      <Card isFlush>
        {isOwner && (
          <ListRow
            hasChevron
            leading={<IconTile icon="file-import-outline" />}
            title={t('firstStock.importTitle')}
            subtitle={t('firstStock.importMessage')}
            onPress={() => navigation.navigate(RouteName.IMPORT, { kind: 'stock' })}
          />
        )}
        <ListRow
          hasChevron
          leading={<IconTile icon="pill" />}
          title={t('firstStock.addTitle')}
          subtitle={t('firstStock.addMessage')}
          onPress={() => navigation.navigate(RouteName.ADD_STOCK)}
        />
      </Card>
    </>
  );
};
