/** expo-localization would start Intl, which costs a twentieth of the launch. */
export const deviceLanguage = (): string => navigator.language;
