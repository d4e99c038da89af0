import { ApiClient } from '@creator-planner/sync/api/ApiClient';
import { useState } from 'react';

import { useServices } from '../../services/ServicesContext.ts';

import { describeSignInError } from './signInErrors.ts';

interface SignInRequest {
  isPending: boolean;
  errorMessage: string | null;
  setErrorMessage: (message: string | null) => void;
  /** Runs `request`, unless one is pending, and turns its error into `errorMessage`. */
  sendRequest: (request: (api: ApiClient) => Promise<void>) => Promise<void>;
}

export function useSignInRequest(): SignInRequest {
  const { apiUrl, network } = useServices();
  const [isPending, setIsPending] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function sendRequest(request: (api: ApiClient) => Promise<void>): Promise<void> {
    if (isPending) return;
    setIsPending(true);
    setErrorMessage(null);

    try {
      await request(new ApiClient({ baseUrl: apiUrl, fetch: network.fetch }));
    } catch (error) {
      setErrorMessage(describeSignInError(error));
    }
    setIsPending(false);
  }

  return { isPending, errorMessage, setErrorMessage, sendRequest };
}
