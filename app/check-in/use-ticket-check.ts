import { useEffect, useRef, useState } from 'react';
import {
  checkTicket,
  createScan,
  isAdmitted,
  type TicketCheck,
} from '@/core/check-in/check-ticket';
import { createUnansweredScans } from '@/core/check-in/unanswered-scans';
import { getServerTime } from '@/core/connection/server-time';
import type { Entrance, Scan } from '@/domain/api/check-in';
import { useHaptics } from '@/hooks/use-haptics';
import { useAppDispatch } from '@/hooks/use-store';

/** An admission clears itself; every other result waits for the door staff. */
const ADMISSION_DISPLAY_MS = 2500;

export interface TicketCheckControls {
  /** The result on display. */
  check: TicketCheck | null;
  isChecking: boolean;
  checkCode: (code: string) => void;
  sendScan: (scan: Scan) => void;
  dismiss: () => void;
}

export function useTicketCheck(entrance: Entrance): TicketCheckControls {
  const dispatch = useAppDispatch();
  const { playSuccess, playError } = useHaptics();
  const [check, setCheck] = useState<TicketCheck | null>(null);
  const [isChecking, setIsChecking] = useState(false);
  const latestScan = useRef<Scan | null>(null);
  const [unansweredScans] = useState(createUnansweredScans);

  useEffect(() => {
    if (!check || !isAdmitted(check)) return;
    const timer = setTimeout(() => setCheck(null), ADMISSION_DISPLAY_MS);
    return () => clearTimeout(timer);
  }, [check]);

  async function runCheck(scan: Scan): Promise<void> {
    latestScan.current = scan;
    unansweredScans.markSent(scan, dispatch(getServerTime()));
    setCheck(null);
    setIsChecking(true);
    const newCheck = await dispatch(checkTicket(scan));
    // A hand scanner can send the next code before this one is answered.
    if (latestScan.current !== scan) return;
    if (newCheck.status === 'checked') unansweredScans.markAnswered(scan);
    setCheck(newCheck);
    setIsChecking(false);
    if (isAdmitted(newCheck)) playSuccess();
    else playError();
  }

  return {
    check,
    isChecking,
    checkCode(code) {
      const scan = dispatch(createScan(entrance, code));
      if (scan.code === '') return;
      void runCheck(unansweredScans.reuseId(scan, dispatch(getServerTime())));
    },
    sendScan: (scan) => void runCheck(scan),
    dismiss: () => setCheck(null),
  };
}
