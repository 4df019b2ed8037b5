import { once } from 'node:events';
import net from 'node:net';
import { HOST } from '../../dev/server/environment';

/** Forwards TCP to `serverUrl`, and drops every connection while `controls` say offline. */
export const startNetworkProxy = async (serverUrl, controls) => {
  const sockets = new Set();
  const destroySockets = () => sockets.forEach(socket => socket.destroy());

  const forwardSocket = (source, destination) => {
    sockets.add(source);
    source.on('error', () => destination.destroy());
    source.on('close', () => {
      sockets.delete(source);
      destination.end();
    });
    source.pipe(destination);
  };

  const proxy = net.createServer({ noDelay: true }, clientSocket => {
    if (!controls.getState().isOnline) {
      clientSocket.resetAndDestroy();
      return;
    }
    const serverSocket = net.connect({ host: HOST, port: new URL(serverUrl).port, noDelay: true });
    forwardSocket(clientSocket, serverSocket);
    forwardSocket(serverSocket, clientSocket);
  });
  controls.subscribe(({ isOnline }) => {
    if (!isOnline) {
      destroySockets();
    }
  });
  await once(proxy.listen(0, HOST), 'listening');

  return {
    url: `http://${HOST}:${proxy.address().port}`,
    async close() {
      destroySockets();
      await once(proxy.close(), 'close');
    },
  };
};
