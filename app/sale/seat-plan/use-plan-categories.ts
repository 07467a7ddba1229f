import { shallowEqual } from 'react-redux';
import { selectDefaultOffers } from '@/core/seats/selectors';
import type { SlotOffer } from '@/domain/cart-offers';
import type { PreparedPlan } from '@/domain/seating/prepared-plan';
import { useLanguage } from '@/hooks/use-language';
import { useServerTime } from '@/hooks/use-server-time';
import { useAppSelector } from '@/hooks/use-store';
import { useTheme } from '@/hooks/use-theme';
import { getPlanCategoryColors } from './plan-colors';

/** What the filter offers. Categories of the plan that are sold as the same product are one. */
export interface CategoryOption {
  priceCategoryId: string;
  name: string;
  priceCents: number;
  color: string;
}

export interface PlanCategories {
  options: CategoryOption[];
  /** By category index; null for a category that is filtered out or not on sale. */
  categoryColors: (string | null)[];
}

function toOption(
  { priceCategoryId, categoryName, priceCents }: SlotOffer,
  color: string,
): CategoryOption {
  // A variation is named "Stalls · Adult".
  const [name = categoryName] = categoryName.split(' · ');
  return { priceCategoryId, name, priceCents, color };
}

function isSameOptions(first: CategoryOption[], second: CategoryOption[]): boolean {
  return (
    first.length === second.length &&
    first.every((option, index) => shallowEqual(option, second[index]))
  );
}

/** Both arrays keep their identity while their content is the same, so the plan is not redrawn. */
export function usePlanCategories(
  timeSlotId: string,
  plan: PreparedPlan,
  filterId: string | null,
): PlanCategories {
  const language = useLanguage();
  const nowMs = useServerTime();
  const colors = getPlanCategoryColors(plan, useTheme());

  const options = useAppSelector((state) => {
    const offers = selectDefaultOffers(state, timeSlotId, language, nowMs);
    return colors.flatMap((color, index) => {
      const offer = offers[index];
      return offer && offers.indexOf(offer) === index ? toOption(offer, color) : [];
    });
  }, isSameOptions);

  const categoryColors = useAppSelector((state) => {
    const offers = selectDefaultOffers(state, timeSlotId, language, nowMs);
    return colors.map((color, index) => {
      const id = offers[index]?.priceCategoryId;
      return id !== undefined && (filterId ?? id) === id ? color : null;
    });
  }, shallowEqual);

  return { options, categoryColors };
}
