import type { ServerContext } from '../context';
import { getShopClient } from '../shop/connection';

/** Shows the shop's staff that these online tickets were printed. A failure is only logged. */
export function logPrintsInShop(
  context: ServerContext,
  organisationId: string,
  ticketIds: readonly string[],
): void {
  void context.backgroundWork.start('shop-print-log', async () => {
    const tickets = await context.database
      .selectFrom('onlineTickets')
      .innerJoin('onlineOrders', 'onlineOrders.id', 'onlineOrderId')
      .select(['shopEventSlug', 'shopPositionId'])
      .where('onlineTickets.id', 'in', ticketIds)
      .execute();
    const shop = await getShopClient(context, organisationId);
    for (const { shopEventSlug, shopPositionId } of tickets) {
      await shop.logTicketPrint(shopEventSlug, shopPositionId, new Date());
    }
  });
}
