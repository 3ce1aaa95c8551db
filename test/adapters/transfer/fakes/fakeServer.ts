const CHUNK_BYTES = 50_000;

function getHeader(headers, name) {
  const key = Object.keys(headers).find(
    candidate => candidate.toLowerCase() === name,
  );
  return headers[key];
}

/** Answers like a file server that supports Range. */
export function createFileHandler(body, contentType = 'video/mp4') {
  return ({ range }) => {
    const headers = {
      'Content-Type': contentType,
      'Accept-Ranges': 'bytes',
      ETag: '"v1"',
    };
    if (!range) {
      return { status: 200, headers, body };
    }
    const [first, last] = range.slice('bytes='.length).split('-');
    const end = Math.min(Number(last || Infinity), body.length - 1);
    headers['Content-Range'] = `bytes ${first}-${end}/${body.length}`;
    return { status: 206, headers, body: body.subarray(+first, end + 1) };
  };
}

/** An in-memory origin. It sends one chunk per connection and event-loop turn. */
export function createFakeServer() {
  const handlersByUrl = new Map();
  const connections = new Set();
  let byteAllowance = Infinity;

  function resolveResponse(request) {
    const handler = handlersByUrl.get(request.url) ?? (() => ({ status: 404 }));
    server.requests.push(request);
    const {
      status,
      headers = {},
      body = Buffer.alloc(0),
      isChunked,
    } = handler(request);
    if (headers.Location) {
      return resolveResponse({ ...request, url: headers.Location });
    }
    const lengthHeader = isChunked
      ? {}
      : { 'Content-Length': `${body.length}` };
    const head = { status, headers: { ...lengthHeader, ...headers } };
    return { head, body, finalUrl: request.url };
  }

  function sendNext(connection) {
    const { listener, response, offset } = connection;
    if (!connections.has(connection)) {
      return;
    }
    if (!response) {
      connection.response = resolveResponse(connection.request);
      listener.onHead(connection.response.head, connection.response.finalUrl);
    } else if (offset === response.body.length) {
      connections.delete(connection);
      listener.onEnd();
    } else if (byteAllowance === 0) {
      connection.isBlocked = true;
      return;
    } else {
      const chunkLength = Math.min(CHUNK_BYTES, byteAllowance);
      const chunk = response.body.subarray(offset, offset + chunkLength);
      connection.offset += chunk.length;
      byteAllowance -= chunk.length;
      server.sentBytes += chunk.length;
      listener.onData(chunk);
    }
    setImmediate(sendNext, connection);
  }

  const server = {
    requests: [],
    sentBytes: 0,
    setHandler: (url, handler) => handlersByUrl.set(url, handler),
    countConnections: () => connections.size,
    isBlocked: () =>
      connections.size > 0 &&
      [...connections].every(({ isBlocked }) => isBlocked),

    /** Sends byteCount more body bytes in total, then keeps the connections open and silent. */
    allowBytes(byteCount) {
      byteAllowance = byteCount;
      connections.forEach(connection => {
        if (connection.isBlocked) {
          connection.isBlocked = false;
          setImmediate(sendNext, connection);
        }
      });
    },

    resetConnections() {
      const openConnections = [...connections];
      connections.clear();
      openConnections.forEach(({ listener }) => listener.onError());
    },

    /** Follows redirects with the same headers. Returns the function that closes the connection. */
    connect(url, headers, listener) {
      const request = { url, headers, range: getHeader(headers, 'range') };
      const connection = { request, listener, response: null, offset: 0 };
      connections.add(connection);
      setImmediate(sendNext, connection);
      return () => connections.delete(connection);
    },
  };
  return server;
}
