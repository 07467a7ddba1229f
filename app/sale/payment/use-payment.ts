import { useState } from 'react';
import { payByCard } from '@/core/card/pay-by-card';
import { selectCartLines } from '@/core/cart/selectors';
import { payCash, payExternalCard } from '@/core/checkout/commit-payment';
import { openOrder } from '@/core/checkout/open-order';
import type { Sale } from '@/core/checkout/sale';
import { selectCheckoutRefusal } from '@/core/checkout/selectors';
import type { AppThunk } from '@/core/thunk';
import { isTransientFailure } from '@/domain/api/errors';
import type { CardType, PaymentMethod } from '@/domain/api/orders';
import { isRequiredNameMissing } from '@/domain/cart';
import { useHaptics } from '@/hooks/use-haptics';
import { useAppDispatch, useAppStore } from '@/hooks/use-store';
import { useToast } from '@/hooks/use-toast';
import { useSaleNavigation } from '../use-sale-navigation';

/** A method's button, or the amount of a quick tender chip. */
export type PaymentControl = PaymentMethod | number;

export interface PaymentActions {
  /** The control whose request is running. */
  busyControl: PaymentControl | null;
  isChoosingCardType: boolean;
  startPayment: (method: PaymentMethod) => Promise<void>;
  tenderCash: (tenderedCents: number) => Promise<void>;
  chooseCardType: (cardType: CardType | null) => Promise<void>;
}

/** Turns the cart's payment buttons into checkout steps and navigation. */
export function usePayment(): PaymentActions {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const navigation = useSaleNavigation();
  const { playSuccess } = useHaptics();
  const { showError } = useToast();
  const [busyControl, setBusyControl] = useState<PaymentControl | null>(null);
  const [isChoosingCardType, setIsChoosingCardType] = useState(false);

  async function runCheckout<Result>(
    control: PaymentControl,
    step: AppThunk<Promise<Result>>,
  ): Promise<Result | null> {
    if (isRequiredNameMissing(selectCartLines(store.getState()))) {
      navigation.navigate('Personalise');
      return null;
    }
    setBusyControl(control);
    const result = await dispatch(step);
    setBusyControl(null);
    const refusal = result ? null : selectCheckoutRefusal(store.getState());
    if (refusal && isTransientFailure(refusal)) {
      const method = typeof control === 'number' ? 'cash' : control;
      showError(refusal, { onRetry: () => void startPayment(method) });
    }
    return result;
  }

  function finishSale(sale: Sale | null): void {
    if (!sale) return;
    playSuccess();
    navigation.popTo('Sale', { eventId: sale.order.eventId });
  }

  async function startPayment(method: PaymentMethod): Promise<void> {
    // The card flow navigates on its own state, because it also resumes after a restart.
    if (method === 'card_terminal') return void (await runCheckout(method, payByCard()));
    if (!(await runCheckout(method, openOrder(method)))) return;
    if (method === 'cash') navigation.navigate('CashPayment');
    else setIsChoosingCardType(true);
  }

  return {
    busyControl,
    isChoosingCardType,
    startPayment,
    tenderCash: async (tenderedCents) =>
      finishSale(await runCheckout(tenderedCents, payCash(tenderedCents))),
    chooseCardType: async (cardType) => {
      setIsChoosingCardType(false);
      if (cardType) finishSale(await runCheckout('card_external', payExternalCard(cardType)));
    },
  };
}
