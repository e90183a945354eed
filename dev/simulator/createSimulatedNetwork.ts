import { AxiosError } from 'axios';

import type { NetworkService } from '@/platform/DeviceServices';

import type { SimulatedPhone } from './SimulatedPhone';

export type Transport = Pick<NetworkService, 'httpAdapter' | 'openSocket'>;

/** Real HTTP and WebSockets through `transport`, which airplane mode disconnects. */
export function createSimulatedNetwork(
  phone: SimulatedPhone,
  transport: Transport,
): NetworkService {
  return {
    async httpAdapter(config) {
      function assertConnected(): void {
        if (phone.state.isAirplaneMode) {
          throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
        }
      }
      assertConnected();
      // The second check loses the response to a request that the server has already processed.
      return transport.httpAdapter(config).finally(assertConnected);
    },
    openSocket(url) {
      const socket = transport.openSocket(url);
      const unsubscribe = phone.watchField('isAirplaneMode', () => socket.close());
      socket.addEventListener('close', unsubscribe);
      if (phone.state.isAirplaneMode) {
        socket.close();
      }
      return socket;
    },
    watchConnection: (onChange) =>
      phone.watchField('isAirplaneMode', (isAirplaneMode) => onChange(!isAirplaneMode)),
  };
}
