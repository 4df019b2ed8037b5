import { useEffect, useMemo, useRef, useState } from 'react';
import { AccessibilityInfo, Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RuleError } from '../../domain/errors';
import { getErrorMessage } from '../../localization';
import { FeedbackActionsContext, FeedbackStateContext } from './feedbackContexts';
import { FeedbackLayer, FeedbackOutlet } from './FeedbackOutlet';

const SHORT_TOAST_MS = 3000;
const LONG_TOAST_MS = 7000;

const getToastDuration = ({ onUndo, onAction, tone }) =>
  onUndo || onAction || tone === 'danger' ? LONG_TOAST_MS : SHORT_TOAST_MS;

/** Holds the current toast and confirmation. The topmost `FeedbackOutlet` draws each. */
export const FeedbackProvider = ({ children }) => {
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState(null);
  const [confirmation, setConfirmation] = useState(null);
  const [outlets, setOutlets] = useState([]);
  const answerRef = useRef(null);

  const actions = useMemo(() => {
    const showToast = (message, options) => {
      AccessibilityInfo.announceForAccessibility(message);
      setToast({ ...options, message, onDismiss: () => setToast(null) });
    };
    return {
      showToast,
      showError: error => {
        // The message for an unexpected error omits its cause, so the device log keeps it.
        if (!(error instanceof RuleError) && !error?.isAxiosError) {
          console.warn(error);
        }
        showToast(getErrorMessage(error), { tone: 'danger' });
      },
      confirm: options =>
        new Promise(resolve => {
          // A confirmation that is replaced counts as declined.
          answerRef.current?.(false);
          answerRef.current = isConfirmed => {
            answerRef.current = null;
            setConfirmation(null);
            resolve(isConfirmed);
          };
          Keyboard.dismiss();
          setConfirmation({ ...options, onAnswer: answerRef.current });
        }),
      registerOutlet: outlet => {
        setOutlets(current => [...current, outlet]);
        return () => setOutlets(current => current.filter(other => other !== outlet));
      },
    };
  }, []);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const timer = setTimeout(toast.onDismiss, getToastDuration(toast));
    return () => clearTimeout(timer);
  }, [toast]);

  const state = useMemo(() => ({ toast, confirmation, outlets }), [toast, confirmation, outlets]);
  const isCovered = confirmation && !outlets.some(({ layer }) => layer === FeedbackLayer.SHEET);

  return (
    <FeedbackActionsContext value={actions}>
      <FeedbackStateContext value={state}>
        <View
          collapsable={false}
          importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
          style={styles.content}
        >
          {children}
        </View>
        <FeedbackOutlet layer={FeedbackLayer.ROOT} toastOffset={{ bottom: insets.bottom }} />
      </FeedbackStateContext>
    </FeedbackActionsContext>
  );
};

const styles = StyleSheet.create({
  content: { flex: 1 },
});
