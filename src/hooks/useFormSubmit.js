import { useAsyncAction } from './useAsyncAction';

/** `useAsyncAction` for a react-hook-form `form`: `onSubmit(values)` runs once they are valid. */
export const useFormSubmit = (form, onSubmit, options) =>
  useAsyncAction(() => form.handleSubmit(values => onSubmit(values))(), options);
