import type {MediaStorage} from '../../../server/src/gateways/mediaStorage';

export class FakeMediaStorage implements MediaStorage {
  readonly files = new Map<string, Buffer>();

  async writeFile(fileName: string, content: Buffer): Promise<void> {
    this.files.set(fileName, content);
  }

  async readFile(fileName: string): Promise<Buffer | null> {
    return this.files.get(fileName) ?? null;
  }

  async deleteFile(fileName: string): Promise<void> {
    this.files.delete(fileName);
  }
}
