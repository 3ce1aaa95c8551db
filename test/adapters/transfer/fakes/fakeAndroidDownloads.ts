import { createDiskFullError, createNativeError } from './fakeDisk';

/** Reproduces the patched Downloader.kt, which writes into toFile and ends with the process. */
export function createFakeAndroidDownloads(server, disk) {
  const closersByCall = new Map();

  function failCall(call, error) {
    closersByCall.get(call)();
    closersByCall.delete(call);
    call.reject(error);
  }

  function startDownload(call) {
    const { fromUrl, headers, toFile } = call.options;
    let response;
    let bytesWritten = 0;
    const close = server.connect(fromUrl, headers, {
      onHead({ status, headers: responseHeaders }) {
        response = { statusCode: status, headers: responseHeaders };
        call.emitBegin(response);
        if (status < 300 && disk.freeBytes === 0) {
          const message = `${toFile}: open failed: ENOSPC (No space left on device)`;
          failCall(call, createNativeError('RNFS', message));
        } else if (status < 300) {
          disk.files.set(toFile, Buffer.alloc(0));
        }
      },
      onData(chunk) {
        if (disk.freeBytes === 0) {
          failCall(call, createDiskFullError());
        } else if (response.statusCode < 300) {
          disk.files.set(
            toFile,
            Buffer.concat([disk.files.get(toFile), chunk]),
          );
          bytesWritten += chunk.length;
          call.emitProgress(bytesWritten);
        }
      },
      onEnd() {
        closersByCall.delete(call);
        call.resolve({ ...response, bytesWritten });
      },
      onError: () =>
        failCall(call, createNativeError('RNFS', 'Connection reset')),
    });
    closersByCall.set(call, close);
  }

  return {
    startDownload,
    stopDownload(call) {
      if (closersByCall.has(call)) {
        failCall(call, createNativeError('RNFS', 'Canceled'));
      }
    },
    listDetachedDownloads: () => [],
    discardDetachedDownloads() {},
    handleProcessDeath() {
      closersByCall.forEach(close => close());
      closersByCall.clear();
    },
  };
}
