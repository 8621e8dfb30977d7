// Replaces expo-file-system with the calls that sharing uses, and their native preconditions.

/** Maps a file URI to its content. */
export const files = new Map();
const directoryUris = new Set();

export const Paths = { cache: { uri: 'file:///cache' } };

export class Directory {
  constructor(parent, name) {
    this.uri = `${parent.uri}/${name}`;
  }

  get exists() {
    return directoryUris.has(this.uri);
  }

  create({ idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error(`${this.uri} already exists.`);
    directoryUris.add(this.uri);
  }

  delete() {
    if (!directoryUris.delete(this.uri)) throw new Error(`${this.uri} does not exist.`);
    for (const uri of files.keys()) {
      if (uri.startsWith(`${this.uri}/`)) files.delete(uri);
    }
  }
}

export class File {
  constructor(uriOrDirectory, name) {
    this.directory = name ? uriOrDirectory : null;
    this.uri = name ? `${uriOrDirectory.uri}/${name}` : uriOrDirectory;
  }

  async move(destination, { overwrite = false } = {}) {
    await new Promise(setImmediate);
    if (!files.has(this.uri)) throw new Error(`${this.uri} does not exist.`);
    if (!destination.directory.exists) throw new Error(`${destination.uri} has no directory.`);
    if (files.has(destination.uri) && !overwrite) throw new Error(`${destination.uri} exists.`);
    files.set(destination.uri, files.get(this.uri));
    files.delete(this.uri);
  }
}

export function resetFileSystemMock() {
  files.clear();
  directoryUris.clear();
}
