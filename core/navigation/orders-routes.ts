export type OrdersStackParamList = {
  CustomerSearch: undefined;
  OrderDetail: { orderId: string };
};
