import { useEffect, useEffectEvent, useRef } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { getErrorMessage } from '@/api/errorMessage';
import { activeLocale } from '@/locales/activeLocale';

const ERROR_TYPE = 'request';

/** Returns a function that shows a request's error on the field `name`, in the active language. */
export function useRequestFieldError<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  name: FieldPath<Values>,
): (error: unknown) => void {
  const errorRef = useRef<unknown>(null);

  function showError(error: unknown): void {
    errorRef.current = error;
    form.setError(name, { type: ERROR_TYPE, message: getErrorMessage(error) });
  }
  const translateError = useEffectEvent(() => {
    if (form.getFieldState(name).error?.type === ERROR_TYPE) showError(errorRef.current);
  });
  useEffect(() => activeLocale.subscribe(() => translateError()), []);

  return showError;
}
