import { validateParameters } from '../standIns/sqliteParameters';

/** Implements `services.sqlite` with sqlite-wasm in a worker, one OPFS file per database. */
export const createBrowserSqlite = () => {
  const worker = new Worker(new URL('./sqliteWorker.js', import.meta.url), { type: 'module' });
  const pendingRequests = new Map();
  let lastRequestId = 0;
  let lastConnectionId = 0;

  worker.onmessage = ({ data: { requestId, result, errorMessage } }) => {
    const { resolve, reject } = pendingRequests.get(requestId);
    pendingRequests.delete(requestId);
    if (errorMessage === undefined) {
      resolve(result);
    } else {
      reject(new Error(errorMessage));
    }
  };

  const sendRequest = (operation, payload) =>
    new Promise((resolve, reject) => {
      const requestId = ++lastRequestId;
      pendingRequests.set(requestId, { resolve, reject });
      worker.postMessage({ requestId, operation, payload });
    });

  return {
    async openConnection(fileName) {
      const connectionId = ++lastConnectionId;
      await sendRequest('open', { connectionId, fileName });
      return {
        async execute(sql, parameters = []) {
          validateParameters(sql, parameters);
          return sendRequest('execute', { connectionId, sql, parameters });
        },
        close: () => sendRequest('close', { connectionId }),
      };
    },
    deleteDatabase: fileName => sendRequest('delete', { fileName }),
  };
};
