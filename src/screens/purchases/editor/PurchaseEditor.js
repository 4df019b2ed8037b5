import { useTranslation } from 'react-i18next';
import { FlatList, Keyboard, StyleSheet } from 'react-native';

import { useToday } from '../../../hooks/useToday';
import { spacing } from '../../../theme';
import { Banner, Button, Screen, Stack, Tag, Touchable } from '../../../widgets';
import { MedicinePickerSheet } from '../../inventory/MedicinePickerSheet';
import { BillPhotos } from '../BillPhotos';

import { BillFields } from './BillFields';
import { ConfirmBar } from './ConfirmBar';
import { EditorMenu } from './EditorMenu';
import { LineCard } from './LineCard';
import { MissingGstBanner } from './MissingGstBanner';
import { TotalsCard } from './TotalsCard';
import { useCellFocus } from './useCellFocus';
import { useConfirmPurchase } from './useConfirmPurchase';
import { useDraft } from './useDraft';
import { useDraftReview } from './useDraftReview';
import { useLineHandlers } from './useLineHandlers';
import { useListScroll } from './useListScroll';

const MAX_EDITOR_WIDTH = 1000;

/** The one editor for typed, scanned, imported and saved purchases. */
export const PurchaseEditor = ({ initialDraft, isResumed, onClose }) => {
  const { t } = useTranslation('purchases');
  const today = useToday();
  const cellFocus = useCellFocus();
  const scroll = useListScroll();
  const { draft, isChanged, actions } = useDraft(initialDraft);
  const review = useDraftReview(draft);
  const { handlers, pickerProps } = useLineHandlers({
    lines: draft.lines,
    actions,
    cellFocus,
    onLineAdded: scroll.followNewLine,
  });

  const closeEditor = () => {
    actions.finishDraft();
    onClose();
  };
  const showFirstProblem = ({ errors, lines }) => {
    Keyboard.dismiss();
    if (errors.supplierId || errors.invoiceNo || errors.invoiceDate) {
      scroll.scrollToTop();
    } else if (Object.keys(errors).length > 0) {
      scroll.scrollToEnd();
    } else {
      scroll.scrollToLine(lines.findIndex(line => line.hasErrors || line.hasWarnings));
    }
  };
  const { confirmPurchase, isSaving, hasAttempted } = useConfirmPurchase(draft, {
    onProblem: showFirstProblem,
    onSaved: closeEditor,
  });

  const errors = hasAttempted ? review.errors : {};
  const openLineIndexes = review.lines.flatMap(({ hasErrors, hasWarnings }, index) =>
    hasWarnings || (hasErrors && (hasAttempted || draft.lines[index].printed)) ? [index] : []
  );
  const checkLabel = t('editor.toCheck', { count: openLineIndexes.length });
  const isEdit = draft.source === 'saved';
  const isCancelled = isEdit && !isResumed && initialDraft.lines.length === 0;
  const hasLines = draft.lines.length > 0;

  const headerActions = (
    <>
      {openLineIndexes.length > 0 && (
        <Touchable
          label={checkLabel}
          onPress={() => scroll.scrollToLine(openLineIndexes[0])}
          style={styles.checkButton}
        >
          <Tag tone="warning" icon="alert-outline" label={checkLabel} />
        </Touchable>
      )}
      <EditorMenu
        draft={draft}
        isStored={isResumed || isChanged || draft.printedSupplier !== null}
        onFinish={closeEditor}
      />
    </>
  );

  const listHeader = (
    <Stack>
      {isEdit && isResumed && <Banner tone="neutral" message={t('editor.resumedEdit')} />}
      {isCancelled && <Banner tone="neutral" message={t('editor.cancelled')} />}
      <BillFields {...{ draft, errors, actions }} repeatedPurchase={review.repeatedPurchase} />
      <BillPhotos fileIds={draft.photoFileIds} />
      <MissingGstBanner lines={draft.lines} onUpdateLines={actions.updateLines} />
    </Stack>
  );
  const listFooter = (
    <Stack>
      <Button
        variant="outline"
        icon="plus"
        label={t('editor.addLine')}
        onPress={handlers.addLine}
      />
      {hasLines && (
        <TotalsCard {...{ draft, errors }} totals={review.totals} onChange={actions.setFields} />
      )}
    </Stack>
  );

  return (
    <Screen
      title={t(`editor.titles.${draft.source}`)}
      hasSyncStatus={false}
      actions={headerActions}
      footer={
        hasLines && (
          <ConfirmBar {...{ draft, isSaving }} totals={review.totals} onConfirm={confirmPurchase} />
        )
      }
    >
      <FlatList
        {...scroll.listProps}
        data={draft.lines}
        extraData={review}
        initialNumToRender={6}
        windowSize={7}
        // Android drops the focus of an input in a clipped view.
        removeClippedSubviews={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListHeaderComponent={listHeader}
        ListFooterComponent={listFooter}
        renderItem={({ item: line, index }) => (
          <LineCard
            offer={review.lines[index].offer}
            {...{ line, today, hasAttempted, handlers, cellFocus }}
          />
        )}
      />
      {pickerProps && <MedicinePickerSheet {...pickerProps} />}
    </Screen>
  );
};

const styles = StyleSheet.create({
  list: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_EDITOR_WIDTH,
    gap: spacing.md,
    padding: spacing.lg,
  },
  checkButton: { paddingVertical: spacing.md },
});
