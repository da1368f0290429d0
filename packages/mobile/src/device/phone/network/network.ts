// HTTP, the socket and the connection's state.

import NetInfo from '@react-native-community/netinfo';
import axios from 'axios';
import type { Network } from '../../network';
import { openWebSocket } from './webSocket';

export function createNetwork(serverUrl: string): Network {
  // Left alone, it would keep calling an outside host to test the connection.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    serverUrl,
    httpAdapter: axios.getAdapter('xhr'),
    openSocket: openWebSocket,
    // Null means not known yet, which is worth a try.
    watch: onChange =>
      NetInfo.addEventListener(({ isConnected }) =>
        onChange(isConnected !== false)
      ),
  };
}
