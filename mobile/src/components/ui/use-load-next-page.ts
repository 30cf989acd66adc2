import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useNavigation } from 'expo-router';

/** Returns the `onEndReached` handler of a list that shows the pages of `query`. */
export function useLoadNextPage(query: UseInfiniteQueryResult): () => void {
  const navigation = useNavigation();

  return () => {
    // On a hidden screen the rows measure 0 in height, so the end is reached after every page.
    if (query.hasNextPage && navigation.isFocused()) {
      void query.fetchNextPage({ cancelRefetch: false });
    }
  };
}
