// The part of expo-file-system that src/native uses, in memory, with the library's failure cases.

/** The content of each file by URI, and null for each directory. */
export const entries = new Map<string, Uint8Array | null>();

export const Paths = { cache: 'file:///cache' };

class Entry {
  uri: string;

  constructor(...segments: (string | Entry)[]) {
    const uris = segments.map((segment) => (typeof segment === 'string' ? segment : segment.uri));
    this.uri = uris.map((uri) => uri.replace(/\/$/, '')).join('/');
  }

  get exists() {
    return entries.has(this.uri);
  }

  delete() {
    if (!entries.delete(this.uri)) throw new Error(`uri ${this.uri} does not exist`);
    for (const uri of entries.keys()) {
      if (uri.startsWith(`${this.uri}/`)) entries.delete(uri);
    }
  }
}

export class Directory extends Entry {
  create() {
    if (this.exists) throw new Error(`uri ${this.uri} already exists`);
    entries.set(this.uri, null);
  }
}

export class File extends Entry {
  get size() {
    return entries.get(this.uri)?.length ?? 0;
  }

  get parentDirectory() {
    return new Directory(this.uri.slice(0, this.uri.lastIndexOf('/')));
  }

  bytesSync() {
    const content = entries.get(this.uri);
    if (!content) throw new Error(`uri ${this.uri} is not a file`);
    return content;
  }

  async bytes() {
    return this.bytesSync();
  }

  async write(content: Uint8Array) {
    if (!this.parentDirectory.exists) throw new Error(`uri ${this.uri} has no parent directory`);
    entries.set(this.uri, content);
  }

  copy(destination: File) {
    return destination.write(this.bytesSync());
  }

  rename(name: string) {
    entries.set(new File(this.parentDirectory, name).uri, this.bytesSync());
    this.delete();
  }
}
