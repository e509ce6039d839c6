import { getLocales } from 'expo-localization';

export const deviceLanguage = (): string => getLocales()[0].languageTag;
