import { Fredoka_500Medium } from '@expo-google-fonts/fredoka/500Medium';
import { Fredoka_600SemiBold } from '@expo-google-fonts/fredoka/600SemiBold';
import { NunitoSans_400Regular } from '@expo-google-fonts/nunito-sans/400Regular';
import { NunitoSans_700Bold } from '@expo-google-fonts/nunito-sans/700Bold';
import { NunitoSans_800ExtraBold } from '@expo-google-fonts/nunito-sans/800ExtraBold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { FONTS } from '@/lib/design/textStyles';
import { openPreferenceStore, type PreferenceStore } from '@/lib/preferences/preferenceStore';

const FONT_FILES = {
  [FONTS.titleMedium]: Fredoka_500Medium,
  [FONTS.titleBold]: Fredoka_600SemiBold,
  [FONTS.regular]: NunitoSans_400Regular,
  [FONTS.bold]: NunitoSans_700Bold,
  [FONTS.extraBold]: NunitoSans_800ExtraBold,
  ...MaterialCommunityIcons.font,
};

/** Loads fonts and preferences behind the splash screen. Returns null until both are ready. */
export function useStartup(): PreferenceStore | null {
  const { keyValueStore } = useServices();
  const [preferenceStore, setPreferenceStore] = useState<PreferenceStore | null>(null);
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const isReady = preferenceStore !== null && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    void openPreferenceStore(keyValueStore).then(setPreferenceStore);
  }, [keyValueStore]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return isReady ? preferenceStore : null;
}
