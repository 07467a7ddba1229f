import { useEffect, useState } from 'react';
import { getServerTime } from '@/core/connection/server-time';
import { useAppDispatch } from './use-store';

/** The server's time in Unix milliseconds. Renders the caller again every `intervalMs`. */
export function useServerTime(intervalMs = 30_000): number {
  const dispatch = useAppDispatch();
  const [serverTime, setServerTime] = useState(() => dispatch(getServerTime()));

  useEffect(() => {
    const timer = setInterval(() => setServerTime(dispatch(getServerTime())), intervalMs);
    return () => clearInterval(timer);
  }, [dispatch, intervalMs]);

  return serverTime;
}
