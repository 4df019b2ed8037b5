import { useTranslation } from 'react-i18next';

import { QueryView, Screen } from '../../widgets';

import { PurchaseEditor } from './editor/PurchaseEditor';
import { useInitialDraft } from './editor/useInitialDraft';

/** Opens a new purchase, a stored draft, a saved purchase, an order's delivery or a parsed bill. */
export const PurchaseEditorScreen = ({ navigation, route }) => {
  const { t } = useTranslation('purchases');
  const query = useInitialDraft(route.params);
  if (!query.data) {
    return (
      <Screen title={t('editor.titles.loading')}>
        <QueryView query={query} />
      </Screen>
    );
  }
  const { draft, isResumed } = query.data;
  return (
    <PurchaseEditor
      key={draft.id}
      initialDraft={draft}
      isResumed={isResumed}
      onClose={() => navigation.goBack()}
    />
  );
};
