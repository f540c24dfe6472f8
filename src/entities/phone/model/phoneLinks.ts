import type {PhoneNumber} from '@tramo/domain';
import {Platform} from 'react-native';

/** A comma makes the dialer pause before the extension. */
export function buildCallUrl({number, ext}: PhoneNumber): string {
  return ext ? `tel:${number},${ext}` : `tel:${number}`;
}

export function buildSmsUrl({number}: PhoneNumber, text: string): string {
  const separator = Platform.OS === 'ios' ? '&' : '?';
  return `sms:${number}${separator}body=${encodeURIComponent(text)}`;
}

export function buildWhatsAppUrl({number}: PhoneNumber, text: string): string {
  return `https://wa.me/${number.replace('+', '')}?text=${encodeURIComponent(text)}`;
}
