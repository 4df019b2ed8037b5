import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { saveSaleReturn } from '../../database/saleReturns';
import { sumField } from '../../domain/money';
import { calculateSaleReturn, mergeReturnableLines } from '../../domain/saleReturn';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useStoreContext } from '../../hooks/useStoreContext';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { joinDetails } from '../../localization';
import { RouteName } from '../../navigation/routeNames';
import { spacing } from '../../theme';
import { Button, FormFields, FormTextField, Screen, ScrollBody } from '../../widgets';
import { ReturnLine } from './ReturnLine';
import { ReturnSummary } from './ReturnSummary';
import { useReturnItems } from './useReturnItems';

const sumReturnedGross = (saleReturn, { billLineIds }) =>
  sumField(
    saleReturn.lines.filter(line => billLineIds.includes(line.billLineId)),
    'grossPaise'
  );

/** Picks what comes back from a `getReturnableBill` result, then opens the credit note. */
export const ReturnForm = ({ bill, navigation }) => {
  const { t } = useTranslation('returns');
  const context = useStoreContext();
  const lines = mergeReturnableLines(bill.lines);
  const { items, changeItem, isWholeBill, toggleWholeBill } = useReturnItems(lines);
  const { duesPaise } = bill;
  const saleReturn = calculateSaleReturn({ billLines: bill.lines, items, duesPaise });
  const form = useForm({ defaultValues: { reason: null } });
  const allowLeave = useUnsavedChangesGuard(form.formState.isDirty || saleReturn.lines.length > 0);

  const [save, isSaving] = useFormSubmit(form, async ({ reason }) => {
    const saleReturnId = await saveSaleReturn(context, { billId: bill.id, items, reason });
    allowLeave();
    navigation.replace(RouteName.CREDIT_NOTE, { saleReturnId, isJustSaved: true });
  });

  return (
    <Screen
      title={t('title')}
      subtitle={joinDetails(bill.number, bill.buyer?.name)}
      hasSyncStatus={false}
      actions={
        <Button
          isCompact
          variant="text"
          label={isWholeBill ? t('clearAll') : t('returnAll')}
          onPress={toggleWholeBill}
        />
      }
      footer={<ReturnSummary saleReturn={saleReturn} isSaving={isSaving} onSave={save} />}
    >
      <ScrollBody isPadded={false}>
        {lines.map((line, index) => (
          <ReturnLine
            key={line.position}
            line={line}
            item={items[index]}
            grossPaise={sumReturnedGross(saleReturn, line)}
            onChange={fields => changeItem(line.position, fields)}
          />
        ))}
        <View style={styles.reason}>
          <FormFields form={form}>
            <FormTextField name="reason" label={t('reason')} autoCapitalize="sentences" />
          </FormFields>
        </View>
      </ScrollBody>
    </Screen>
  );
};

const styles = StyleSheet.create({
  reason: { padding: spacing.lg },
});
