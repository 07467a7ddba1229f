import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

const POLL_INTERVAL_MS = 3000;

/** Repeats `refetch` on the visible screen while the server has work pending. */
export function usePolledRefetch(refetch: () => unknown, isPending: boolean): void {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isPending || !isFocused) return;
    const timer = setInterval(refetch, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [refetch, isPending, isFocused]);
}
