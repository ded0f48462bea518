import { cp } from 'node:fs/promises';
import path from 'node:path';
import { type ConfigPlugin, withDangerousMod } from 'expo/config-plugins';

/** The weights that `UIAppFonts` lists in targets/widgets/Info.plist. */
const FONT_WEIGHTS = ['600SemiBold', '700Bold', '800ExtraBold'];

/** Copies Manrope into the widget extension, which cannot use the fonts that the app loads. */
const withWidgetFonts: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'ios',
    async (modConfig) => {
      const { projectRoot } = modConfig.modRequest;
      for (const weight of FONT_WEIGHTS) {
        const fileName = `Manrope_${weight}.ttf`;
        await cp(
          require.resolve(`@expo-google-fonts/manrope/${weight}/${fileName}`),
          path.join(projectRoot, 'targets/widgets/Fonts', fileName),
        );
      }
      return modConfig;
    },
  ]);

export default withWidgetFonts;
