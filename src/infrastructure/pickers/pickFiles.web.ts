import { browserFile } from '@/src/infrastructure/files/browserFile';
import type { OutsideFile } from '@/src/infrastructure/files/contract';

/** expo-document-picker would hold the page for a second, while it sized and named a thousand files. */
export function pickFiles({ multiple }: { multiple: boolean }): Promise<OutsideFile[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', multiple, hidden: true });
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      resolve([...(input.files ?? [])].map(browserFile));
      input.remove();
    };
    input.click();
  });
}
