import { getResponseCode } from '../../api/responseErrors';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { getErrorMessage } from '../../localization';

/** `useFormSubmit` that shows an API error under the field that `fieldByErrorCode` names. */
export const useApiFormSubmit = (form, fieldByErrorCode, onSubmit) =>
  useFormSubmit(form, async values => {
    try {
      await onSubmit(values);
    } catch (error) {
      const fieldName = fieldByErrorCode[getResponseCode(error)];
      if (!fieldName) {
        throw error;
      }
      form.setError(fieldName, { message: getErrorMessage(error) });
    }
  });
