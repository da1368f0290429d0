// Puts an airplane mode in front of any way to the server.

import { AxiosError } from 'axios';
import type { Network, Socket } from '../../src/device/network';
import type { World } from './world';

export function withAirplaneMode(
  world: World,
  network: Omit<Network, 'watch'>
): Network {
  return {
    serverUrl: network.serverUrl,
    watch: onChange => world.watch('airplaneMode', isOn => onChange(!isOn)),

    async httpAdapter(config) {
      const noSignal = new AxiosError('Network Error', AxiosError.ERR_NETWORK);
      if (world.get().airplaneMode) throw noSignal;
      const response = await network.httpAdapter(config);
      // The request arrived, and its answer is lost.
      if (world.get().airplaneMode) throw noSignal;
      return response;
    },

    openSocket(url, protocols, listener) {
      let socket: Socket | undefined;
      let isClosed = false;

      function close(): void {
        isClosed = true;
        stopWatching();
        socket?.close();
      }
      function drop(): void {
        if (isClosed) return;
        close();
        listener.onClose();
      }

      const stopWatching = world.subscribe(
        () => world.get().airplaneMode && drop()
      );
      if (world.get().airplaneMode) Promise.resolve().then(drop);
      else
        socket = network.openSocket(url, protocols, {
          ...listener,
          onClose: drop,
        });
      return { send: text => socket?.send(text), close };
    },
  };
}
