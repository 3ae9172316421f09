import type { ComponentType } from 'react';

export interface Secrets {
  /** `key` may contain only letters, digits, ".", "-" and "_". */
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

/** Durable storage. Paths are relative and separated by "/". */
export interface Files {
  exists(path: string): Promise<boolean>;
  readText(path: string): Promise<string | null>;
  readBytes(path: string): Promise<Uint8Array<ArrayBuffer> | null>;
  /** Atomic: after a crash, a read returns the whole previous or the whole new content. */
  write(path: string, content: string | Uint8Array<ArrayBuffer>): Promise<void>;
  /** Removes a file, or a directory with its content. A missing `path` is not an error. */
  remove(path: string): Promise<void>;
  /** Returns the names of the files directly in `directory`. */
  list(directory: string): Promise<string[]>;
  /** Returns a URI that an image or audio player can load. */
  getUri(path: string): Promise<string>;
}

export interface BackgroundSync {
  /** Call it at the entry's module scope: the system can start the app without rendering it. */
  defineTask(task: () => Promise<void>): void;
  /** The system chooses when to run the task, at least `intervalMinutes` after the previous run. */
  schedule(intervalMinutes: number): Promise<void>;
  cancel(): Promise<void>;
}

export interface Sharing {
  /** Writes `json` to a temporary file and opens the share sheet for it. */
  shareJson(fileName: string, json: string): Promise<void>;
}

/** The unencrypted files that the recorder, `Printer` and `Sharing` write outside `Files`. */
export interface TemporaryFiles {
  readBytes(uri: string): Promise<Uint8Array<ArrayBuffer>>;
  remove(uri: string): Promise<void>;
  removeAll(): Promise<void>;
}

export interface Printer {
  print(html: string): Promise<void>;
  /** `title` is also the file's name. */
  sharePdf(html: string, title: string): Promise<void>;
}

export interface Plan {
  id: string;
  title: string;
  /** Formatted by the store, in the user's currency. */
  price: string;
  period: 'month' | 'year';
}

export type PurchaseResult = { status: 'purchased'; receipt: string } | { status: 'cancelled' };

export interface Billing {
  getPlans(): Promise<Plan[]>;
  /** Rejects when the purchase fails. */
  purchase(planId: string): Promise<PurchaseResult>;
  /** Returns the receipt of the store account's active subscription, if there is one. */
  restore(): Promise<string | null>;
  /** The store's view. Access follows `Profile.isPro`, which only the server sets. */
  isPro(): Promise<boolean>;
}

export interface Ads {
  Banner: ComponentType;
}

/** What an entry point passes to `Root`. */
export interface Services {
  apiUrl: string;
  secrets: Secrets;
  files: Files;
  backgroundSync: BackgroundSync;
  sharing: Sharing;
  temporaryFiles: TemporaryFiles;
  printer: Printer;
  billing?: Billing;
  ads?: Ads;
}
