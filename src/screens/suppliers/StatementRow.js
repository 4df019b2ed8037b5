import { useTranslation } from 'react-i18next';

import { formatCalendarDate, formatMoneyShort, joinDetails } from '../../localization';
import { IconTile, ListRow } from '../../widgets';

import { getEntryTitle } from './balanceText';

const TILE_BY_KIND = {
  opening: { icon: 'book-open-outline', tone: 'neutral' },
  purchase: { icon: 'file-document-outline', tone: 'neutral' },
  payment: { icon: 'cash', tone: 'success' },
  return: { icon: 'package-variant', tone: 'success' },
  credit: { icon: 'note-minus-outline', tone: 'success' },
};

/** One row of `listStatementEntries`. */
export const StatementRow = ({ entry, onPress }) => {
  const { t } = useTranslation('suppliers');
  return (
    <ListRow
      leading={<IconTile size={36} {...TILE_BY_KIND[entry.kind]} />}
      title={getEntryTitle(entry, t)}
      subtitle={joinDetails(entry.date && formatCalendarDate(entry.date), entry.note)}
      value={formatMoneyShort(entry.amountPaise)}
      valueCaption={
        !entry.isReversed && t('statement.balance', { amountPaise: entry.balancePaise })
      }
      tag={entry.isReversed ? { label: t('statement.reversed'), tone: 'danger' } : undefined}
      isMuted={entry.isReversed}
      onPress={onPress}
    />
  );
};
