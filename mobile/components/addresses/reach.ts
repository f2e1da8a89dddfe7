import type { Address } from '@forestry/core/addresses/address';
import { callUrl, dialString } from '@forestry/core/addresses/phone';
import { toVCard } from '@forestry/core/imports/vcard-export';
import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';
import { currentText } from '@/hooks/use-text';
import { shareFile } from '@/lib/files/share';
import { addresses } from '@/locales/addresses';
import { notify } from '@/stores/notices';

export const call = (number: string): Promise<unknown> => openURL(callUrl(number));

export const sendText = (number: string): Promise<unknown> => openURL(`sms:${dialString(number)}`);

/** Escaped, so that an address such as `a@b.ch?bcc=…` adds nothing to the message. */
export const sendMail = (email: string): Promise<unknown> =>
  openURL(`mailto:${email.trim().split('@').map(encodeURIComponent).join('@')}`);

export async function copy(text: string): Promise<void> {
  if (await setStringAsync(text)) notify(currentText()(addresses.copied));
}

export async function shareCard(address: Address): Promise<void> {
  await shareFile(`${address.name.slice(0, 60)}.vcf`, 'text/vcard', [toVCard([address])]);
}
