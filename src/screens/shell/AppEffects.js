import { useEffect, useLayoutEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { useInactiveStoreSync } from '../../hooks/useInactiveStoreSync';
import { useLiveConnection } from '../../hooks/useLiveConnection';
import { i18n } from '../../localization';
import { useServices } from '../../services';
import { selectSettings } from '../../slices/settings';
import { syncStatusChanged } from '../../slices/syncStatus';

/** Applies the language, follows the network and keeps the live connection. Renders nothing. */
export const AppEffects = () => {
  const { network } = useServices();
  const dispatch = useDispatch();
  const { language } = useSelector(selectSettings);

  useLayoutEffect(() => {
    i18n.changeLanguage(language);
  }, [language]);

  useEffect(
    () => network.subscribe(isOnline => dispatch(syncStatusChanged({ isOnline }))),
    [dispatch, network]
  );

  useLiveConnection();
  useInactiveStoreSync();
  return null;
};
