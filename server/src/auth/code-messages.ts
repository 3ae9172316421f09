import { CODE_LIFETIME_MINUTES } from '@plinth/domain/account/credentials';
import { HttpError } from '../http/errors';
import type { ServerServices, Sms } from '../services';
import type { CodePurpose } from './codes';

const ACTION_BY_PURPOSE: Record<CodePurpose, string> = {
  reset: 'choose a new password',
  'sign-in': 'sign in',
  'confirm-phone': 'confirm this number',
};

/** The text fits one 160-character SMS segment. */
export function formatCodeText(code: string, purpose: CodePurpose): string {
  return `Your code is ${code}.\n\nEnter it in Plinth within ${CODE_LIFETIME_MINUTES} minutes to ${ACTION_BY_PURPOSE[purpose]}. If you did not ask for it, ignore this message.`;
}

/** Returns `services.sms`, or throws a 400 when the server was built without one. */
export function requireSms({ sms }: ServerServices): Sms {
  if (!sms) throw new HttpError(400, 'sms_unavailable', 'Codes by text message are not available.');
  return sms;
}
