import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { NotoSansDevanagari_500Medium } from '@expo-google-fonts/noto-sans-devanagari/500Medium';
import { NotoSansDevanagari_700Bold } from '@expo-google-fonts/noto-sans-devanagari/700Bold';
import { Poppins_600SemiBold } from '@expo-google-fonts/poppins/600SemiBold';
import { useFonts } from 'expo-font';

import SalpatIcons from '../../../assets/fonts/salpat-icons.ttf';

/** Asset modules by font family. */
export const FONT_ASSETS = {
  Inter_400Regular,
  Inter_600SemiBold,
  NotoSansDevanagari_500Medium,
  NotoSansDevanagari_700Bold,
  Poppins_600SemiBold,
  SalpatIcons,
};

export type FontFamily = keyof typeof FONT_ASSETS;

/** Returns true once loading has ended. After a failure the app runs with the system fonts. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts(FONT_ASSETS);
  return isLoaded || error !== null;
}
