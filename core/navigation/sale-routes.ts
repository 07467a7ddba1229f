export type SaleStackParamList = {
  EventSelect: undefined;
  Sale: { eventId: string };
  SeatPlan: { eventId: string; timeSlotId: string };
  Personalise: undefined;
  CashPayment: undefined;
  CardPayment: undefined;
  SaleResult: { orderId: string };
  OpeningFloat: undefined;
  SyncStatus: undefined;
};
