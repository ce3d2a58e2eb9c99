import { recipientOf } from '@whiteboard/contract';
import Constants from 'expo-constants';

const extra = Constants.expoConfig?.extra;

export const apiUrl: string = (process.env.EXPO_PUBLIC_API_URL || 'http://localhost:8787').replace(/\/$/, '');

/** Who receives a student's work, as far as the app can know without calling the server. */
export const configuredRecipient: string = recipientOf(extra?.tutorProvider, extra?.tutorOrigin);
