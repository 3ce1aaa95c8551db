import type { DownloadResultT } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import type { TransferRequest } from '../../domain/interfaces/downloader';
import type { ResponseHead } from '../../domain/interfaces/http';
import { describeWholeTransfer } from './continuedResponse';
import { lowerCaseHeaderNames } from './headers';

export type NativeResponse = Pick<
  DownloadResultT,
  'statusCode' | 'headers' | 'isContinued'
>;

/**
 * A continued iOS transfer repeats its original request, whose URL may have expired since.
 * 'stale' means that its response says nothing about the current request.
 */
export type TransferOutcome = ResponseHead | 'stale';

function readHead(response: NativeResponse): ResponseHead {
  return {
    status: response.statusCode,
    headers: lowerCaseHeaderNames(response.headers ?? {}),
  };
}

function readWholeHead(
  response: NativeResponse,
  request: TransferRequest,
): ResponseHead | null {
  const { range } = lowerCaseHeaderNames(request.headers);
  return Platform.OS === 'ios'
    ? describeWholeTransfer(readHead(response), range)
    : null;
}

export function readFirstOutcome(
  response: NativeResponse,
  request: TransferRequest,
): TransferOutcome {
  return (
    readWholeHead(response, request) ??
    (response.isContinued ? 'stale' : readHead(response))
  );
}

/** A file of another length is not the whole range, and need not be a prefix of it either. */
export function readFinalHead(
  result: DownloadResultT,
  request: TransferRequest,
): ResponseHead {
  const head = readWholeHead(result, request);
  return head?.headers['content-length'] === String(result.bytesWritten)
    ? head
    : readHead(result);
}

export function hasUsableBody(outcome: TransferOutcome): boolean {
  return outcome !== 'stale' && outcome.status >= 200 && outcome.status < 300;
}
