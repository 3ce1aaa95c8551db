import { dirname } from 'node:path';
import {
  createDiskFullError,
  createNativeError,
  isAtOrUnder,
} from './fakeDisk';

/** CFNetwork repeats the original request for the bytes that its temporary file lacks. */
function createContinuationHeaders({ headers, data }) {
  const [first, last] = (headers.Range ?? 'bytes=0-').slice(6).split('-');
  return data.length === 0
    ? headers
    : { ...headers, Range: `bytes=${Number(first) + data.length}-${last}` };
}

/**
 * Reproduces the patch's RNFSBackgroundSession.mm over the system's background session: nothing
 * is at toFile before the end, begin waits for the first data, and tasks outlive the process.
 */
export function createFakeIosSession(server, disk) {
  const tasksByPath = new Map();
  const recordsByPath = new Map();

  function finishTask(task) {
    task.close();
    tasksByPath.delete(task.path);
  }

  function failTask(task, error) {
    finishTask(task);
    const { fromUrl, headers, allowsCellularAccess, data, response } = task;
    if (data.length > 0 && (!response || response.statusCode < 300)) {
      const resumeData = { fromUrl, headers, allowsCellularAccess, data };
      recordsByPath.set(task.path, { resumeData });
    }
    task.call?.reject(error);
  }

  function completeTask(task) {
    const { path, response, data, call } = task;
    finishTask(task);
    const isSaved =
      response.statusCode < 300 && disk.directories.has(dirname(path));
    if (isSaved) {
      disk.files.set(path, data);
    }
    if (call) {
      const { isContinued } = call;
      const bytesWritten = isSaved ? data.length : 0;
      call.resolve({ ...response, isContinued, bytesWritten });
    } else if (isSaved) {
      recordsByPath.set(path, { response });
    }
  }

  function appendData(task, chunk) {
    if (disk.freeBytes === 0) {
      failTask(task, createDiskFullError());
      return;
    }
    const { call } = task;
    task.data = Buffer.concat([task.data, chunk]);
    if (call && !call.hasBegun) {
      call.hasBegun = true;
      call.emitBegin({ ...task.response, isContinued: call.isContinued });
    }
    call?.emitProgress(task.data.length);
  }

  function createTask(path, request) {
    const task = { data: Buffer.alloc(0), ...request, path, response: null };
    task.close = server.connect(task.fromUrl, createContinuationHeaders(task), {
      onHead({ status, headers }) {
        task.response = { statusCode: status, headers };
        task.data = status === 206 ? task.data : Buffer.alloc(0);
      },
      onData: chunk => appendData(task, chunk),
      onEnd: () => completeTask(task),
      onError: () =>
        failTask(task, createNativeError('NSURLErrorDomain:-1005')),
    });
    tasksByPath.set(path, task);
    return task;
  }

  function startDownload(call) {
    const { toFile: path, allowsCellularAccess } = call.options;
    const { response, resumeData } = recordsByPath.get(path) ?? {};
    recordsByPath.delete(path);
    if (response && disk.files.has(path)) {
      const bytesWritten = disk.files.get(path).length;
      call.resolve({ ...response, isContinued: true, bytesWritten });
      return;
    }
    disk.files.delete(path);

    let task =
      tasksByPath.get(path) ?? (resumeData && createTask(path, resumeData));
    if (task && task.allowsCellularAccess !== allowsCellularAccess) {
      finishTask(task);
      task = null;
    }
    call.isContinued = Boolean(task);
    task ??= createTask(path, call.options);
    task.call = call;
  }

  function listDetachedDownloads() {
    return [...tasksByPath.keys(), ...recordsByPath.keys()].filter(
      path => !tasksByPath.get(path)?.call,
    );
  }

  return {
    startDownload,
    listDetachedDownloads,

    stopDownload(call) {
      const task = tasksByPath.get(call.options.toFile);
      if (task?.call === call) {
        failTask(task, createNativeError('NSURLErrorDomain:-999'));
      }
    },

    discardDetachedDownloads(rootPath) {
      listDetachedDownloads()
        .filter(path => isAtOrUnder(path, rootPath))
        .forEach(
          path =>
            recordsByPath.delete(path) || finishTask(tasksByPath.get(path)),
        );
    },

    handleProcessDeath() {
      tasksByPath.forEach(task => delete task.call);
    },
  };
}
