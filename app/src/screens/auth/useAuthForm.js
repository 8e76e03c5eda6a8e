import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useAsyncPress } from '../../hooks/useAsyncPress';
import { useErrorMessage } from '../../hooks/useErrorMessage';

/** A form that calls `sendRequest(values)` once at a time, and keeps its failure as user text. */
export function useAuthForm(defaultValues, sendRequest) {
  const { control, handleSubmit, setFocus, getValues } = useForm({ defaultValues });
  const getErrorMessage = useErrorMessage('auth');
  const [error, setError] = useState(null);

  const { handlePress: submit, isPending } = useAsyncPress(() => {
    setError(null);
    return handleSubmit(sendRequest)().catch(setError);
  });

  const errorMessage = error && getErrorMessage(error);
  return { control, setFocus, getValues, submit, isPending, errorMessage };
}
