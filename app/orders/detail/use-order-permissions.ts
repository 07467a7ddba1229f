import { selectDefaultPrinter } from '@/core/printing/selectors';
import { selectHasRight } from '@/core/session/selectors';
import { useAppSelector } from '@/hooks/use-store';
import type { OrderState } from './use-order';

/** An action that is not permitted is not shown. */
export interface OrderPermissions {
  canReprint: boolean;
  canCollect: boolean;
  canPrintCard: boolean;
  canEmailReceipt: boolean;
  canCancel: boolean;
  canManage: boolean;
}

export function useOrderPermissions({ isLocal, isOnline }: OrderState): OrderPermissions {
  const hasSellRight = useAppSelector((state) => selectHasRight(state, 'sell'));
  const hasReprintRight = useAppSelector((state) => selectHasRight(state, 'reprint'));
  const hasCancelRight = useAppSelector((state) => selectHasRight(state, 'cancel'));
  const isManager = useAppSelector((state) => selectHasRight(state, 'manageUsers'));
  const hasCardPrinter = useAppSelector((state) => selectDefaultPrinter(state, 'card') !== null);
  const isOnServer = isOnline && !isLocal;
  return {
    canReprint: hasReprintRight && (isLocal || isOnline),
    canCollect: (hasSellRight || hasReprintRight) && isOnServer,
    canPrintCard: hasCardPrinter,
    canEmailReceipt: hasSellRight || hasReprintRight,
    canCancel: hasCancelRight && isOnServer,
    canManage: isManager && isOnServer,
  };
}
