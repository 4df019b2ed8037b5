import { createContext, useContext, useEffect, useMemo, useReducer, useRef } from 'react';
import { FormProvider, get, useFormState } from 'react-hook-form';

import { ScrollToViewContext } from '../layout/layoutContexts';
import { Stack } from '../layout/Stack';

/** `{fields, invalidateOrder}`. `fields` holds `{name, viewRef, inputRef}` in document order. */
export const FieldOrderContext = createContext(null);

/** Provides `form` to the fields inside it, and scrolls to the first error of a failed submit. */
export const FormFields = ({ form, style, children }) => {
  const scrollToView = useContext(ScrollToViewContext);
  const { errors, submitCount } = useFormState({ control: form.control });

  // Fields add themselves in an effect, and sibling effects run in document order. A field that
  // mounts later invalidates the order, which makes every field add itself again.
  const [fields, invalidateOrder] = useReducer(() => new Set(), new Set());
  const fieldOrder = useMemo(() => ({ fields, invalidateOrder }), [fields]);

  const handledSubmitCountRef = useRef(submitCount);
  useEffect(() => {
    if (submitCount === handledSubmitCountRef.current) {
      return;
    }
    handledSubmitCountRef.current = submitCount;
    const invalidField = [...fields].find(field => get(errors, field.name));
    if (invalidField) {
      invalidField.inputRef.current?.focus();
      scrollToView?.(invalidField.viewRef.current);
    }
  }, [errors, fields, scrollToView, submitCount]);

  return (
    <FormProvider {...form}>
      <FieldOrderContext value={fieldOrder}>
        <Stack style={style}>{children}</Stack>
      </FieldOrderContext>
    </FormProvider>
  );
};
