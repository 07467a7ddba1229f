import { createCartClient, type ShopCartClient } from './cart-client';
import { createCatalogueClient, type ShopCatalogueClient } from './catalogue-client';
import { createCheckInClient, type ShopCheckInClient } from './check-in-client';
import { createOrderClient, type ShopOrderClient } from './order-client';
import { createShopTransport, type ShopConnection, type ShopTransportOptions } from './transport';

/** The REST API of pretix. Every method throws `ShopError`. */
export interface ShopClient
  extends ShopCatalogueClient, ShopCartClient, ShopOrderClient, ShopCheckInClient {
  salesChannel: string;
}

export function createShopClient(
  connection: ShopConnection,
  options: ShopTransportOptions,
): ShopClient {
  const transport = createShopTransport(connection, options);
  const { salesChannel } = connection;
  return {
    salesChannel,
    ...createCatalogueClient(transport),
    ...createCartClient(transport, salesChannel),
    ...createOrderClient(transport, salesChannel),
    ...createCheckInClient(transport),
  };
}
