import { daysBetween } from '../calendar/dates';

/** How long before its expiry, and after it, a document asks for attention. */
export const EXPIRY_NOTICE_DAYS = 30;

/** A document is still valid on the day that it expires. */
export function expiryOf(expiresOn: string, today: string): 'expired' | 'soon' | 'valid' {
  if (expiresOn < today) return 'expired';
  return daysBetween(today, expiresOn) <= EXPIRY_NOTICE_DAYS ? 'soon' : 'valid';
}
