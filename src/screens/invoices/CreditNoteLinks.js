import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { sumField } from '../../domain/money';
import { formatDateTime, formatMoneyShort } from '../../localization';
import { RouteName } from '../../navigation/routeNames';
import { colors } from '../../theme';
import { ListRow, OptionSheet } from '../../widgets';

/** One row that sums a bill's `creditNotes`, and opens the only one or a list of them. */
export const CreditNoteLinks = ({ creditNotes }) => {
  const { t } = useTranslation('invoices');
  const navigation = useNavigation();
  const [isListOpen, setIsListOpen] = useState(false);
  const openCreditNote = saleReturnId => {
    setIsListOpen(false);
    navigation.navigate(RouteName.CREDIT_NOTE, { saleReturnId });
  };
  const options = creditNotes.map(({ id, number, createdAt, totalPaise }) => ({
    value: id,
    label: `${number} · ${formatMoneyShort(totalPaise)}`,
    description: formatDateTime(createdAt),
  }));

  return (
    <>
      <ListRow
        icon="keyboard-return"
        title={t('creditNote.returned')}
        subtitle={t('creditNote.summary', {
          count: creditNotes.length,
          number: creditNotes[0].number,
        })}
        value={formatMoneyShort(sumField(creditNotes, 'totalPaise'))}
        hasChevron
        onPress={() =>
          creditNotes.length === 1 ? openCreditNote(creditNotes[0].id) : setIsListOpen(true)
        }
        style={styles.row}
      />
      {isListOpen && (
        <OptionSheet
          title={t('creditNote.listTitle')}
          options={options}
          onSelect={openCreditNote}
          onClose={() => setIsListOpen(false)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  row: { borderBottomWidth: 1, borderBottomColor: colors.border },
});
