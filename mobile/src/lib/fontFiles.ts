import regular from '@expo-google-fonts/figtree/400Regular/Figtree_400Regular.ttf';
import italic from '@expo-google-fonts/figtree/400Regular_Italic/Figtree_400Regular_Italic.ttf';
import semibold from '@expo-google-fonts/figtree/600SemiBold/Figtree_600SemiBold.ttf';
import bold from '@expo-google-fonts/figtree/700Bold/Figtree_700Bold.ttf';
import extrabold from '@expo-google-fonts/figtree/800ExtraBold/Figtree_800ExtraBold.ttf';
import black from '@expo-google-fonts/figtree/900Black/Figtree_900Black.ttf';
import { fonts } from './theme';

export const fontFiles = {
  [fonts.regular]: regular,
  [fonts.italic]: italic,
  [fonts.semibold]: semibold,
  [fonts.bold]: bold,
  [fonts.extrabold]: extrabold,
  [fonts.black]: black,
};
