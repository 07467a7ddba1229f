/** The shop's resources as its API sends them, so field names are the shop's. */

export type Text = Partial<Record<'de' | 'de-informal' | 'en' | 'fr', string>>;

interface SalesChannels {
  all_sales_channels: boolean;
  limit_sales_channels: string[];
}

interface SalePeriod {
  available_from: string | null;
  available_until: string | null;
}

export interface Occurrence {
  name: Text;
  location: Text | null;
  date_from: string;
  date_to: string | null;
  presale_start: string | null;
  presale_end: string | null;
  seating_plan: number | null;
  seat_category_mapping: Record<string, number>;
}

export interface EventRecord extends Occurrence, SalesChannels {
  slug: string;
  timezone: string;
  currency: string;
  live: boolean;
  testmode: boolean;
  has_subevents: boolean;
}

export interface PriceOverride extends SalePeriod {
  price: string | null;
  disabled: boolean;
}

export interface SubeventRecord extends Occurrence {
  id: number;
  event: string;
  active: boolean;
  last_modified: string;
  item_price_overrides: (PriceOverride & { item: number })[];
  variation_price_overrides: (PriceOverride & { variation: number })[];
}

export interface ProductFields extends SalesChannels, SalePeriod {
  id: number;
  active: boolean;
  description: Text | null;
  position: number;
  require_approval: boolean;
  require_membership: boolean;
}

export interface VariationRecord extends ProductFields {
  value: Text;
  default_price: string | null;
}

export interface ItemRecord extends ProductFields {
  name: Text;
  category: number | null;
  admission: boolean;
  personalized: boolean;
  default_price: string;
  tax_rule: number | null;
  free_price: boolean;
  require_voucher: boolean;
  require_bundling: boolean;
  issue_giftcard: boolean;
  min_per_order: number | null;
  max_per_order: number | null;
  addons: { addon_category: number; min_count: number; max_count: number }[];
  bundles: { bundled_item: number; count: number }[];
  has_variations: boolean;
  variations: VariationRecord[];
}

export interface ItemCategoryRecord {
  id: number;
  name: Text;
  is_addon: boolean;
}

export interface TaxRuleRecord {
  id: number;
  name: Text;
  rate: string;
  price_includes_tax: boolean;
}

export interface QuestionnaireRecord extends SalesChannels {
  id: number;
  type: string;
  items: number[];
  rows: { datafield: string | null; required: boolean }[];
}

export interface QuotaRecord {
  id: number;
  name: string;
  size: number | null;
  items: number[];
  variations: number[];
  subevent: number | null;
  closed: boolean;
}

export interface CheckInListRecord {
  id: number;
  name: string;
  all_products: boolean;
  limit_products: number[];
  subevent: number | null;
}

/** The parts of a layout that define seats. Other fields are passed through. */
export interface Layout {
  zones: {
    name?: string;
    rows: {
      row_number: string;
      row_label?: string | null;
      seat_label?: string | null;
      seats: { seat_guid: string; seat_number: string; category: string }[];
    }[];
  }[];
}

export interface SeatReference {
  id: number;
  seat_guid: string;
  name: string;
  zone_name: string;
  row_name: string;
  row_label: string | null;
  seat_number: string;
  seat_label: string | null;
}

export interface Product {
  item: number;
  variation: number | null;
  subevent: number | null;
}

export interface CartPositionRecord extends Product {
  id: number;
  cart_id: string;
  price: string;
  expires: string;
  seat: SeatReference | null;
}

export interface CheckInRecord {
  id: number;
  list: number;
  type: 'entry' | 'exit';
  datetime: string;
}

export interface PositionRecord extends Product {
  id: number;
  order: string;
  positionid: number;
  price: string;
  secret: string;
  attendee_name: string | null;
  attendee_email: string | null;
  seat: SeatReference | null;
  canceled: boolean;
  blocked: string[] | null;
  checkins: CheckInRecord[];
  print_logs: { id: number; type: string; source: string; datetime: string }[];
}

interface Transfer {
  local_id: number;
  state: string;
  amount: string;
  provider: string;
}

export interface OrderRecord {
  code: string;
  event: string;
  status: 'n' | 'p' | 'e' | 'c';
  testmode: boolean;
  email: string | null;
  datetime: string;
  last_modified: string;
  expires: string;
  total: string;
  sales_channel: string;
  /** Null: the event's own mode applies, which can change the prices of the positions. */
  tax_rounding_mode: string | null;
  api_meta: Record<string, unknown>;
  invoice_address: { name: string } | null;
  payments: (Transfer & { payment_date: string | null })[];
  refunds: (Transfer & { comment: string | null })[];
  positions: PositionRecord[];
}
