import { useQuery } from '@tanstack/react-query';
import axios from 'axios';

export function useDevList<Item>(path: string, refetchInterval?: number): Item[] {
  const { data } = useQuery({
    queryKey: [path],
    queryFn: async () =>
      (await axios.get<Item[]>(path, { headers: { accept: 'application/json' } })).data,
    refetchInterval,
  });
  return data ?? [];
}
