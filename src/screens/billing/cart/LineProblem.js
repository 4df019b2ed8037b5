import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { findLineBatch, findUnusedBatch, sumBatchQuantity } from '../../../domain/cart';
import { findLineProblem } from '../../../domain/cartReview';
import { useCartActions, useCartSelector } from '../../../hooks/useCart';
import { formatMoney, formatQuantity } from '../../../localization';
import { RouteName } from '../../../navigation/routeNames';
import { colors, radius, spacing } from '../../../theme';
import { AppIcon, AppText, Button, Inline } from '../../../widgets';
import { useCartEnvironment } from './cartContext';
import { formatProblemDetails } from './problemText';

/** Returns the `{label, apply}` that resolves a line's problem in one tap, if there is one. */
const findFix = (type, { line, lines, batches, actions, navigation, t }) => {
  const lineId = line.id;
  const batch = findLineBatch(batches, line);
  const nextBatch = findUnusedBatch(batches, lines);
  const nextBatchValues = nextBatch && { ...nextBatch, price: formatMoney(nextBatch.mrpPaise) };
  switch (type) {
    case 'insufficientStock': {
      const quantity = Math.min(sumBatchQuantity(lines, batch) - batch.quantity, line.quantity);
      return nextBatch
        ? {
            label: t('fixes.takeRest', {
              ...nextBatchValues,
              quantity: formatQuantity(quantity, line),
            }),
            apply: () => actions.moveQuantityToBatch({ lineId, batch: nextBatch, quantity }),
          }
        : {
            label: t('fixes.sellAvailable', { quantity: formatQuantity(batch.quantity, line) }),
            apply: () => actions.updateCartLine({ lineId, changes: { quantity: batch.quantity } }),
          };
    }
    case 'emptyBatch':
    case 'expiredBatch':
      return (
        nextBatch && {
          label: t('fixes.useBatch', nextBatchValues),
          apply: () => actions.changeLineBatch({ lineId, batch: nextBatch }),
        }
      );
    case 'priceChanged':
    case 'batchChanged':
      return { label: t('fixes.update'), apply: () => actions.changeLineBatch({ lineId, batch }) };
    case 'missingGstRate':
      return {
        label: t('fixes.setGstRate'),
        apply: () => navigation.navigate(RouteName.MEDICINE_FORM, { medicineId: line.medicineId }),
      };
    default:
      return null;
  }
};

const ProblemNotice = ({ line }) => {
  const { t } = useTranslation('billing');
  const navigation = useNavigation();
  const actions = useCartActions();
  const environment = useCartEnvironment();
  const lines = useCartSelector(carts => carts.open.lines);
  const problem = findLineProblem(line, lines, environment);
  if (!problem) {
    return null;
  }
  const batches = environment.medicinesById[line.medicineId]?.batches ?? [];
  const fix = findFix(problem.type, { line, lines, batches, actions, navigation, t });

  return (
    <View style={styles.notice}>
      <Inline>
        <AppIcon name="alert-circle-outline" size={18} color="danger" />
        <AppText variant="smallStrong" color="danger" role="alert" style={styles.message}>
          {t(`lineProblems.${problem.type}`, formatProblemDetails(problem.details))}
        </AppText>
      </Inline>
      {fix && <Button isCompact variant="outline" label={fix.label} onPress={fix.apply} />}
    </View>
  );
};

/** Why `line` cannot be saved, with its fix. Only a line with a problem follows the whole cart. */
export const LineProblem = ({ line }) => {
  const environment = useCartEnvironment();
  const hasProblem = useCartSelector(
    carts =>
      environment.loadedMedicineIds.includes(line.medicineId) &&
      findLineProblem(line, carts.open.lines, environment) !== null
  );
  return hasProblem ? <ProblemNotice line={line} /> : null;
};

const styles = StyleSheet.create({
  notice: {
    gap: spacing.sm,
    marginTop: spacing.sm,
    marginHorizontal: spacing.lg,
    padding: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: colors.dangerTint,
  },
  message: { flex: 1 },
});
