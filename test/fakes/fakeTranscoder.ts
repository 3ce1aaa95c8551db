import { createByteCopyTranscoder } from '../../dev/byteCopyTranscoder';
import { raceAbort } from '../../src/services/download/promises';

/** Copies bytes, records its requests, and can be held or made to fail. */
export function createFakeTranscoder(fileSystem) {
  const byteCopier = createByteCopyTranscoder(fileSystem);
  let hold = null;

  function throwScriptedError() {
    if (transcoder.error) {
      throw transcoder.error;
    }
  }

  const transcoder = {
    requests: [],
    /** transcode and verifyFile reject with this while it is set. */
    error: null,
    /** Holds later transcode calls at fraction, until the returned function is called. */
    holdAt(fraction) {
      let resolveHold;
      const promise = new Promise(resolve => (resolveHold = resolve));
      hold = { fraction, promise };
      return () => {
        hold = null;
        resolveHold();
      };
    },

    async transcode(request) {
      transcoder.requests.push(request);
      if (hold) {
        request.onProgress(hold.fraction);
        await raceAbort(hold.promise, request.signal);
      }
      throwScriptedError();
      return byteCopier.transcode(request);
    },
    async verifyFile(path, expectation) {
      throwScriptedError();
      return byteCopier.verifyFile(path, expectation);
    },
    async extractThumbnail(videoPath, outputPath) {
      fileSystem.getContent(videoPath);
      await fileSystem.writeFile(outputPath, 'frame', 'utf8');
    },
  };
  return transcoder;
}
