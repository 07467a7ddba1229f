import TcpSocket from 'react-native-tcp-socket';
import { requireLocalNetworkPermission } from './android-permissions';
import { openSocketTransport } from './socket-transport';
import { CONNECT_TIMEOUT_MS, type ConnectTcp } from './transport';

export const connectDeviceTcp: ConnectTcp = async ({ host, port }) => {
  await requireLocalNetworkPermission();
  // Without `connectTimeout`, pending connections block the library's thread pool on Android.
  const options = { host, port, connectTimeout: CONNECT_TIMEOUT_MS };
  return openSocketTransport(new TcpSocket.Socket().connect(options));
};
