/** The native Networking module under React Native's real XMLHttpRequest. */
export function createFakeNetworking(server, { Platform, DeviceEventEmitter }) {
  const closersById = new Map();
  const requests = [];

  // React Native runs each native event as a separate task.
  function emit(eventName, ...payload) {
    setImmediate(() => DeviceEventEmitter.emit(eventName, payload));
  }

  function startRequest(id, request) {
    const chunks = [];
    let receivedBytes = 0;
    requests.push(request);
    const close = server.connect(request.url, request.headers, {
      onHead: ({ status, headers }, finalUrl) =>
        emit('didReceiveNetworkResponse', id, status, headers, finalUrl),
      onData(chunk) {
        chunks.push(chunk);
        receivedBytes += chunk.length;
        if (request.incrementalUpdates && !networking.throttlesProgress) {
          emit('didReceiveNetworkDataProgress', id, receivedBytes, -1);
        }
      },
      onEnd() {
        emit(
          'didReceiveNetworkData',
          id,
          Buffer.concat(chunks).toString('base64'),
        );
        emit('didCompleteNetworkResponse', id, null, false);
      },
      onError: () => emit('didCompleteNetworkResponse', id, 'reset', false),
    });
    closersById.set(id, close);
  }

  function sendIosRequest(request, onRequestId) {
    const id = requests.length + 1;
    setImmediate(onRequestId, id);
    startRequest(id, request);
  }

  function sendAndroidRequest(_method, url, id, headerPairs, ...options) {
    const [, , incrementalUpdates, , withCredentials] = options;
    const headers = Object.fromEntries(headerPairs);
    startRequest(id, { url, headers, incrementalUpdates, withCredentials });
  }

  const networking = {
    requests,
    throttlesProgress: false,
    sendRequest: Platform.OS === 'ios' ? sendIosRequest : sendAndroidRequest,
    abortRequest: id => closersById.get(id)(),
    addListener() {},
    removeListeners() {},
  };
  return networking;
}
