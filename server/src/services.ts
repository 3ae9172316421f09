import type { LanguageModel } from './ai/language-model';
import type { Transcriber } from './transcription/transcriber';

export interface Mail {
  send(message: { to: string; subject: string; text: string }): Promise<void>;
}

export interface Sms {
  /** `to` is an E.164 number. */
  send(message: { to: string; text: string }): Promise<void>;
}

export interface VerifiedPurchase {
  /** Constant across renewals of one subscription. */
  transactionId: string;
  expiresAt: Date;
}

export interface Receipts {
  /** Returns null when the store does not confirm `receipt`. */
  verify(receipt: string): Promise<VerifiedPurchase | null>;
}

/** What an entry point passes to `buildServer`. */
export interface ServerServices {
  databaseUrl: string;
  /** Output of the pack builder: `pack/` is served, `server/` is read by the server only. */
  contentDirectory: string;
  mail: Mail;
  /** When absent, the app offers no codes by SMS. */
  sms?: Sms;
  /** When absent, every receipt is refused. */
  receipts?: Receipts;
  /** When absent, every AI answer comes from the library alone. */
  languageModel?: LanguageModel;
  /** When absent, a recording fails with that cause. Notes are still summarised. */
  transcriber?: Transcriber;
  logLevel: string;
  /** Addresses or CIDR ranges of the reverse proxies whose X-Forwarded-For is trusted. */
  trustedProxies?: string;
}
