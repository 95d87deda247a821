// A mock of expo-file-system's File and Paths. Like the native module it works on absolute URIs,
// and throws on a missing file or directory.

import { createFakeFiles } from './files';

export const FileMode = { ReadOnly: 'r', WriteOnly: 'w' };

export const Paths = { document: { uri: '' }, availableDiskSpace: null };

export const disk = { files: createFakeFiles(), openHandleCount: 0 };

export function resetDisk() {
  Object.assign(disk, { files: createFakeFiles(), openHandleCount: 0 });
  Object.assign(Paths, { document: { uri: 'file:///app-1/Documents/' }, availableDiskSpace: 8e9 });
}

/** Does what an iOS update does to the app's container. */
export function moveDocumentsDirectory(uri) {
  for (const oldUri of disk.files.listUris()) {
    disk.files.setBytes(oldUri.replace(Paths.document.uri, uri), disk.files.getBytes(oldUri));
    disk.files.delete(oldUri);
  }
  Paths.document = { uri };
}

export class File {
  constructor(directory, relativeUri) {
    this.uri = directory.uri + relativeUri;
  }

  get exists() {
    return disk.files.getSizeBytes(this.uri) !== null;
  }

  get size() {
    return disk.files.getBytes(this.uri).length;
  }

  create({ intermediates, overwrite } = {}) {
    if (this.exists && !overwrite) throw new Error('File already exists');
    if (!intermediates) throw new Error('No such directory');
    disk.files.setBytes(this.uri, new Uint8Array());
  }

  delete() {
    if (!this.exists) throw new Error('Unable to delete: path does not exist');
    disk.files.delete(this.uri);
  }

  open(mode) {
    const { uri } = this;
    if (!this.exists) throw new Error('No such file');
    disk.openHandleCount++;
    return {
      offset: 0,
      readBytes(length) {
        if (mode !== FileMode.ReadOnly) throw new Error('File opened write-only');
        const bytes = disk.files.getBytes(uri).slice(this.offset, this.offset + length);
        this.offset += bytes.length;
        return bytes;
      },
      writeBytes(bytes) {
        if (mode !== FileMode.WriteOnly) throw new Error('File opened read-only');
        const growth = this.offset + bytes.length - disk.files.getSizeBytes(uri);
        disk.files.appendBytes(uri, new Uint8Array(Math.max(growth, 0)));
        disk.files.getBytes(uri).set(bytes, this.offset);
        this.offset += bytes.length;
      },
      close: () => disk.openHandleCount--,
    };
  }
}
