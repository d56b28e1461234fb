import { WebSocket } from 'ws';

import type { WebSocketConstructor } from '../../mobile/src/device/network';

class HeaderWebSocket extends WebSocket {
  constructor(...parameters: ConstructorParameters<WebSocketConstructor>) {
    super(...parameters);
    // Node throws an error event that has no listener. React Native ignores it.
    this.on('error', () => {});
  }
}

// ws has the whole client API except dispatchEvent, with event types of its own.
export const NodeWebSocket = HeaderWebSocket as unknown as WebSocketConstructor;
