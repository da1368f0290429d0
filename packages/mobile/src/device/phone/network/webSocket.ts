// A socket on the platform's WebSocket.

import type { Network } from '../../network';

export const openWebSocket: Network['openSocket'] = (
  url,
  protocols,
  listener
) => {
  const socket = new WebSocket(url, protocols);
  socket.onopen = () => listener.onOpen();
  socket.onmessage = ({ data }) => listener.onMessage(String(data));
  // A close follows every error, so errors need no listener of their own.
  socket.onclose = () => listener.onClose();

  return {
    send: text => socket.send(text),
    close() {
      socket.onopen = null;
      socket.onmessage = null;
      socket.onclose = null;
      socket.close();
    },
  };
};
