import { NO_RECIPIENT, RECIPIENT_META_NAME } from '@whiteboard/contract';

export const apiUrl: string = (process.env.EXPO_PUBLIC_API_URL || location.origin).replace(/\/$/, '');

export const configuredRecipient: string =
  document.querySelector<HTMLMetaElement>(`meta[name="${RECIPIENT_META_NAME}"]`)?.content ?? NO_RECIPIENT;
