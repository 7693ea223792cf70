import { readFileSync } from 'node:fs';
import path from 'node:path';

/** The unchanged bytes of a recorded response under RECORDINGS_DIRECTORY. */
export function readRecording(relativePath: string): Buffer {
  return readFileSync(path.join(process.env.RECORDINGS_DIRECTORY ?? '', relativePath));
}
