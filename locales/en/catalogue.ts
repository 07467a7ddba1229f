export const catalogue = {
  unsellableReasons: {
    not_live: 'The event is not live in the online shop.',
    test_mode: 'The event is in test mode.',
    currency: 'The currency is not the euro.',
    sales_channel: 'Not enabled for the box office sales channel.',
    vat_rate: 'The VAT rate is not 19 %, 7 % or exempt.',
    price: 'The price is negative or too high.',
    free_price: 'Buyers choose the price themselves.',
    voucher: 'Needs a voucher.',
    add_on: 'Is an add-on, or needs one.',
    bundle: 'Is sold as part of a bundle.',
    approval: 'Orders need approval.',
    membership: 'Needs a membership.',
    gift_card: 'Issues a gift card.',
    sale_period: 'Its sale has not started yet, or has ended.',
    no_quota: 'Has no quota in the online shop.',
    seating_plan: 'The seating plan has more than 50,000 seats.',
  },
  orderLimits: {
    below_minimum: {
      title: 'Too few tickets',
      message:
        '“{{name}}” needs at least {{limitCount}} tickets in one sale. Add more, or choose another ticket.',
    },
    above_maximum: {
      title: 'Too many tickets',
      message: '“{{name}}” is limited to {{limitCount}} per sale. Remove the rest.',
    },
  },
  syncErrors: {
    unreachable: 'The online shop is not responding. Foyer keeps trying.',
    busy: 'The online shop is busy. Foyer will try again shortly.',
    unauthorized: 'The online shop refused access. Ask your provider to check the connection.',
    failed: 'The online shop’s data could not be read. If this lasts, contact your provider.',
  },
  errors: {},
};
