import { useRef } from 'react';
import { createEntityId } from '@/core/session/administration';
import { useAppDispatch } from '@/hooks/use-store';

interface RequestIds {
  /** The same id for the same input, so that a retry creates no duplicate and an edit is not lost. */
  getRequestId: (input: object) => string;
  /** Call it after success, so that the same input can be sent as a new request. */
  clearRequestIds: () => void;
}

export function useRequestIds(): RequestIds {
  const dispatch = useAppDispatch();
  const idsByInputRef = useRef(new Map<string, string>());

  function getRequestId(input: object): string {
    const key = JSON.stringify(input);
    const id = idsByInputRef.current.get(key) ?? dispatch(createEntityId());
    idsByInputRef.current.set(key, id);
    return id;
  }

  return { getRequestId, clearRequestIds: () => idsByInputRef.current.clear() };
}
