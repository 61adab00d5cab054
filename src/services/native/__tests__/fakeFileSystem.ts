import { posix } from 'node:path';

/** expo-file-system in memory. Like the real one, it throws on a missing or existing target. */
export function createFakeFileSystem() {
  const contentsByUri = new Map();
  const directoryUris = new Set(['/cache', '/documents']);

  function joinUri(parts) {
    return posix.join(...parts.map((part) => part.uri ?? part));
  }

  function putFile(uri, content) {
    if (!directoryUris.has(posix.dirname(uri)))
      throw new Error(`The directory of ${uri} does not exist`);
    contentsByUri.set(uri, content);
  }

  class Directory {
    constructor(...parts) {
      this.uri = joinUri(parts);
    }
    get exists() {
      return directoryUris.has(this.uri);
    }
    list() {
      const uris = [...contentsByUri.keys()].filter((uri) => posix.dirname(uri) === this.uri);
      return uris.map((uri) => new File(uri));
    }
    create({ idempotent = false } = {}) {
      if (this.exists && !idempotent) throw new Error(`${this.uri} already exists`);
      directoryUris.add(this.uri);
    }
    delete() {
      if (!directoryUris.delete(this.uri)) throw new Error(`${this.uri} does not exist`);
      for (const uri of contentsByUri.keys()) {
        if (uri.startsWith(`${this.uri}/`)) contentsByUri.delete(uri);
      }
    }
  }

  class File {
    constructor(...parts) {
      this.uri = joinUri(parts);
      this.name = posix.basename(this.uri);
      this.parentDirectory = new Directory(posix.dirname(this.uri));
    }
    get exists() {
      return contentsByUri.has(this.uri);
    }
    create() {
      if (this.exists) throw new Error(`${this.uri} already exists`);
      putFile(this.uri, '');
    }
    write(content) {
      putFile(this.uri, content);
    }
    delete() {
      if (!contentsByUri.delete(this.uri)) throw new Error(`${this.uri} does not exist`);
    }
    async move(destination) {
      putFile(destination.uri, contentsByUri.get(this.uri));
      this.delete();
    }
  }

  const Paths = { cache: new Directory('/cache'), document: new Directory('/documents') };
  return { fileSystem: { Directory, File, Paths }, contentsByUri };
}
