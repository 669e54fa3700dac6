import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { Sync } from '../api';
import { useSync } from './useSync';

export type AccountCall<Input> = (sync: Sync, input: Input) => Promise<void>;

export function useAccountCall<Input = void>(
  call: AccountCall<Input>,
): UseMutationResult<void, Error, Input> {
  const sync = useSync();
  return useMutation({
    mutationFn: (input: Input) => call(sync, input),
    // Offline, a call fails in words rather than waiting for the network.
    networkMode: 'always',
    // The cache holds the input, which may be a password.
    gcTime: 0,
  });
}
