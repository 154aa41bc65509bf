import { ApiError } from '../http/apiError';

/** A write that adds no bytes always passes, so that an account over its quota can free space. */
export function assertWithinQuota(usedBytes: number, addedBytes: number, quotaBytes: number): void {
  if (addedBytes > 0 && usedBytes + addedBytes > quotaBytes) {
    const message = `Adding ${addedBytes} bytes to ${usedBytes} exceeds the quota of ${quotaBytes}`;
    throw new ApiError({ code: 'quota-exceeded', message });
  }
}
