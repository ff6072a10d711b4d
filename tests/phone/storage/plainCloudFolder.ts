import fs from 'node:fs';
import path from 'node:path';

import type { CloudFolder } from '@/src/features/cloud/domain/cloudFolder';
import { formatOfName } from '@/src/shared/fileName';

import { device } from '../support/phone';
import { managed } from './headless';

/** A cloud folder over a plain directory. It answers after `delayMs`, and fails while `refusing` is set. */
export class PlainCloudFolder implements CloudFolder {
  delayMs = 0;
  refusing = false;

  constructor(readonly directory: string) {}

  private async answer(signal?: AbortSignal) {
    await new Promise<void>((resolve) => {
      const timer = setTimeout(resolve, this.delayMs);
      signal?.addEventListener('abort', () => (clearTimeout(timer), resolve()));
    });
    if (signal?.aborted) throw new Error('Cancelled');
    if (this.refusing) throw new Error('The drive refused');
  }

  async list() {
    await this.answer();
    return device.disk.list(this.directory).flatMap((file) => {
      const name = path.basename(file);
      const format = formatOfName(name);
      return format
        ? [
            {
              path: file,
              name,
              folder: path.dirname(`Cloud/${file}`),
              format,
              size: fs.statSync(path.join(this.directory, file)).size,
            },
          ]
        : [];
    });
  }

  async download(file: string, onProgress: (bytes: number) => void, signal?: AbortSignal) {
    if (!device.online) throw new Error('The drive cannot be reached');
    const bytes = fs.readFileSync(path.join(this.directory, file));
    const answered = this.answer(signal);
    onProgress(Math.floor(bytes.length / 2));
    await answered;
    const copy = require('@/src/infrastructure/files/paths').temporaryPath();
    fs.mkdirSync(path.dirname(managed(copy)), { recursive: true });
    fs.writeFileSync(managed(copy), bytes);
    return { path: copy, size: bytes.length };
  }

  async exists(file: string) {
    await this.answer();
    return fs.existsSync(path.join(this.directory, file));
  }

  remove(file: string) {
    fs.rmSync(path.join(this.directory, file));
  }
}
