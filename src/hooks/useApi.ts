import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type {
  QueryKey,
  UseMutationOptions,
  UseMutationResult,
  UseQueryOptions,
  UseQueryResult,
} from '@tanstack/react-query';
import type { InputOf, ReplyOf, Route } from '../../core/contract';
import { useServices } from '../context/AppContext';

export function queryKeyFor<R extends Route>(route: R, input: InputOf<R>): QueryKey {
  return [route.path, input];
}

export function useApiQuery<R extends Route>(
  route: R,
  input: InputOf<R>,
  options: Omit<UseQueryOptions<ReplyOf<R>>, 'queryKey' | 'queryFn'> = {},
): UseQueryResult<ReplyOf<R>> {
  const { api } = useServices();
  return useQuery({
    queryKey: queryKeyFor(route, input),
    queryFn: () => api.call(route, input),
    ...options,
  });
}

/** Whatever is on screen is fetched again afterwards, since a refusal can change things too. */
export function useApiMutation<R extends Route>(
  route: R,
  options: Pick<UseMutationOptions<ReplyOf<R>, Error, InputOf<R>>, 'onSuccess' | 'onError'> = {},
): UseMutationResult<ReplyOf<R>, Error, InputOf<R>> {
  const { api } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: input => api.call(route, input),
    onSettled() {
      void queryClient.invalidateQueries();
    },
    ...options,
  });
}
