import path from 'node:path';

const LOCAL_STORAGE = 'com.android.externalstorage.documents';

/** What a content:// URI leads to. */
export interface Content {
  path: string;
  /** The display name, which the URI does not always show. */
  name: string;
  /** Only a document has a file handle, and only a local one can be read by the legacy calls. */
  isDocument: boolean;
  isLocal: boolean;
  /** Streamed through a pipe, so that its descriptor has no size. */
  piped?: boolean;
  /** What must have been granted: this URI, or the folder that it lies in. */
  grant: string;
}

/** Android's content providers. */
export class Providers {
  private readonly contents = new Map<string, Content>();
  private readonly opaqueIds = new Map<string, string>();

  find(uri: string) {
    return this.contents.get(uri.replace(/\/$/, ''));
  }

  /** A file from the system's picker (a document), or from another app's own provider. */
  offerFile(file: { path: string; name: string; piped?: boolean }, isDocument: boolean): string {
    const id = this.contents.size + 1000;
    const uri = isDocument
      ? `content://com.android.providers.downloads.documents/document/msf%3A${id}`
      : `content://com.example.files/shared/${id}`;
    const { name, piped } = file;
    this.contents.set(uri, { path: file.path, name, piped, isDocument, isLocal: false, grant: uri });
    return uri;
  }

  /** A folder in local storage, whose ids are paths, or in a cloud drive, whose ids say nothing. */
  offerFolder(folder: string, isLocal: boolean): string {
    const authority = isLocal ? LOCAL_STORAGE : 'com.example.drive.documents';
    const uri = `content://${authority}/tree/${this.documentId(folder, isLocal)}`;
    this.contents.set(uri, {
      path: folder,
      name: path.basename(folder),
      isDocument: true,
      isLocal,
      grant: uri,
    });
    return uri;
  }

  offerChild(parent: Content, name: string): string {
    const file = path.join(parent.path, name);
    const uri = `${parent.grant}/document/${this.documentId(file, parent.isLocal)}`;
    this.contents.set(uri, { ...parent, path: file, name });
    return uri;
  }

  private documentId(file: string, isLocal: boolean) {
    if (isLocal) return encodeURIComponent(`primary:${file.slice(1)}`);
    if (!this.opaqueIds.has(file)) this.opaqueIds.set(file, `doc%3D${this.opaqueIds.size + 1}`);
    return this.opaqueIds.get(file);
  }
}
