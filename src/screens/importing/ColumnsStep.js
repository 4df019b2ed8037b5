import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { inferDateOrder } from '../../importing/dateOrder';
import { findAmbiguity, findBlockingProblem } from '../../importing/layoutProblems';
import { getErrorMessage } from '../../localization';
import { AppText, Button, Card, ChoiceField, Screen, ScrollBody, SelectField } from '../../widgets';

import { ColumnFields } from './ColumnFields';
import { ErrorBanner } from './ErrorBanner';

const DATE_ORDERS = ['dayFirst', 'monthFirst'];

/**
 * Lets the user confirm or correct how a file is read. `file` is `{name, layouts, layout}`: one
 * detected layout per sheet, and the one in use. `notice` stands above the button.
 */
export const ColumnsStep = ({ file, error, notice, actionLabel, onChange, onConfirm }) => {
  const { t } = useTranslation('importing');
  const { layouts, layout } = file;
  const ambiguity = useMemo(() => findAmbiguity(layouts), [layouts]);
  const problem = useMemo(() => findBlockingProblem(layout), [layout]);
  const { ambiguousText } = useMemo(() => inferDateOrder(layout), [layout]);
  const changeLayout = nextLayout => onChange({ ...file, layout: nextLayout });

  return (
    <Screen
      title={t('columns.title')}
      subtitle={file.name}
      hasSyncStatus={false}
      footer={
        <>
          {error ? <ErrorBanner error={error} /> : !problem && notice}
          <Button
            label={actionLabel}
            disabledReason={problem ? getErrorMessage(problem) : undefined}
            onPress={onConfirm}
          />
        </>
      }
    >
      <ScrollBody>
        <ErrorBanner tone="warning" error={ambiguity} />
        {layouts.length > 1 && (
          <SelectField
            label={t('columns.sheet')}
            options={layouts.map(({ sheet, firstRowIndex }) => ({
              value: sheet.name,
              label: sheet.name,
              description: t('columns.rowCount', { count: sheet.rows.length - firstRowIndex }),
            }))}
            value={layout.sheet.name}
            onChange={name => changeLayout(layouts.find(({ sheet }) => sheet.name === name))}
          />
        )}
        {ambiguousText ? (
          <Card>
            <ChoiceField
              label={t('columns.dateOrder', { text: ambiguousText })}
              options={DATE_ORDERS.map(value => ({ value, label: t(`columns.${value}`) }))}
              value={layout.dateOrder ?? null}
              onChange={dateOrder => changeLayout({ ...layout, dateOrder })}
            />
          </Card>
        ) : null}
        <AppText variant="small" color="secondaryText">
          {t('columns.hint')}
        </AppText>
        <ColumnFields layout={layout} onChange={changeLayout} />
      </ScrollBody>
    </Screen>
  );
};
