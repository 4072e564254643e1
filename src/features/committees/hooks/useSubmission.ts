import { useState } from 'react';
import { describeError } from '../../../shared/api';

interface Submission {
  isPending: boolean;
  errorMessage: string | null;
  /** Never rejects: a failure of `sendRequest` becomes `errorMessage`. */
  submitRequest(sendRequest: () => Promise<unknown>): Promise<void>;
  clearError(): void;
}

/** Tracks the request behind a sheet's main button. */
export function useSubmission(): Submission {
  const [isPending, setIsPending] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function submitRequest(sendRequest: () => Promise<unknown>): Promise<void> {
    setIsPending(true);
    setErrorMessage(null);
    try {
      await sendRequest();
    } catch (error) {
      setErrorMessage(describeError(error));
    } finally {
      setIsPending(false);
    }
  }

  return { isPending, errorMessage, submitRequest, clearError: () => setErrorMessage(null) };
}
