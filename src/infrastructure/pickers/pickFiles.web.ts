import type { OutsideFile } from '@/src/infrastructure/files/contract';

/** A file's size costs a browser a blocking call, so it is read only when that file's turn comes. */
const lazily = (file: File): OutsideFile => ({
  name: file.name,
  get size() {
    return file.size;
  },
  source: file,
  disposable: false,
});

/** expo-document-picker would hold the page for a second, while it sized and named a thousand files. */
export function pickFiles({ multiple }: { multiple: boolean }): Promise<OutsideFile[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', multiple, hidden: true });
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      resolve([...(input.files ?? [])].map(lazily));
      input.remove();
    };
    input.click();
  });
}
