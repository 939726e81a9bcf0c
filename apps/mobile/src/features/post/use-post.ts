import { useMemo } from 'react';
import { useAccount } from '../../components/app-context';
import { useLoad } from '../../components/use-load';

/** The post that an address names. `post` is undefined until it has come, and once it is gone. */
export function usePost(id: string) {
  const { posts } = useAccount();
  const lookup = useMemo(() => posts.lookUp(id), [posts, id]);
  useLoad(lookup);
  return { lookup, post: lookup.value?.gone ? undefined : lookup.value };
}
