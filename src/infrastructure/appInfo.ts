import type { AppInfo } from '../domain/interfaces/device';
import NativeProcess from './specs/NativeProcess';

export function createAppInfo(supportEmail: string): AppInfo {
  return { version: NativeProcess.getAppVersion(), supportEmail };
}
