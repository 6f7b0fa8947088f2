import type { PhotoSize } from '@/domain/media/photos';

export interface UploadOptions {
  signal?: AbortSignal;
  /** The share of the file that the store holds, from 0 to 1. */
  onProgress?(share: number): void;
}

/** Where photos' bytes are kept. A final "no" is thrown as a Refusal; anything else may be tried again. */
export interface MediaStore {
  /** Harmless to repeat. */
  upload(file: Uint8Array, key: string, options?: UploadOptions): Promise<void>;
  /** The URL works only with its headers, which hold this user's credentials. */
  urlFor(key: string, size?: PhotoSize): Promise<{ url: string; headers: Record<string, string> }>;
  remove(key: string): Promise<void>;
}
