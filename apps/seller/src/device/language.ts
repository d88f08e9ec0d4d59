import AsyncStorage from '@react-native-async-storage/async-storage';
import { type Language, LANGUAGES } from '@sfr/messages';
import { useLocales } from 'expo-localization';

const LANGUAGE_KEY = 'sfr/language';

export const useDeviceLocale = (): string => useLocales()[0].languageTag;

/** Null follows the phone. */
export const readChosenLanguage = async (): Promise<Language | null> => {
  const stored = await AsyncStorage.getItem(LANGUAGE_KEY);
  return LANGUAGES.find((language) => language === stored) ?? null;
};

export const saveChosenLanguage = (language: Language | null) => AsyncStorage.setItem(LANGUAGE_KEY, language ?? '');
