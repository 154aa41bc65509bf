import { createHash } from 'node:crypto';

export function computeNodeSha256(text: string): Promise<string> {
  return Promise.resolve(createHash('sha256').update(text).digest('hex'));
}
