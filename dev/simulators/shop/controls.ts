import { type CatalogueControls, createCatalogueControls } from './catalogue-controls';
import { createInspection, type ShopInspection } from './inspection';
import { createSaleControls, type SaleControls } from './sale-controls';
import type { ShopState } from './state';

export interface ShopControls extends CatalogueControls, SaleControls, ShopInspection {}

export function createShopControls(state: ShopState): ShopControls {
  return {
    ...createCatalogueControls(state),
    ...createSaleControls(state),
    ...createInspection(state),
  };
}
