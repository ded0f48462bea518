import Moon from 'lucide-react-native/icons/moon';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/card';
import { CheckCircle } from '../../components/checkbox';
import { GroupCaption } from '../../components/list-group';
import { ListRow } from '../../components/list-row';
import { PickerModal } from '../../components/picker-modal';
import { SettingsBadge } from '../../components/settings-badge';
import { Text } from '../../components/text';
import { Touchable } from '../../components/touchable';
import type { Settings } from '../../lib/settings';
import { useSettings, useUpdateSettings } from '../../stores/settings-store';
import { spacing } from '../../theme';
import { ThemeThumbnail } from './theme-thumbnail';

const THEMES = ['system', 'light', 'dark'] as const;

const LABEL_BY_THEME: Record<Settings['theme'], string> = {
  system: 'System',
  light: 'Light',
  dark: 'Dark',
};

/** Its picker stays open after a selection, because it shows the result. */
export function ThemeRow(): ReactElement {
  const selectedTheme = useSettings((settings) => settings.theme);
  const updateSettings = useUpdateSettings();
  const [isVisible, setIsVisible] = useState(false);

  return (
    <>
      <ListRow
        label="Theme"
        value={LABEL_BY_THEME[selectedTheme]}
        leading={<SettingsBadge icon={Moon} color="blue" />}
        onPress={() => setIsVisible(true)}
      />
      <PickerModal
        title="Theme"
        isVisible={isVisible}
        onClose={() => setIsVisible(false)}
      >
        <Card>
          <View role="radiogroup" aria-label="Theme" style={styles.options}>
            {THEMES.map((theme) => (
              <Touchable
                key={theme}
                role="radio"
                aria-label={LABEL_BY_THEME[theme]}
                aria-checked={theme === selectedTheme}
                onPress={() => updateSettings({ theme })}
                style={styles.option}
              >
                <ThemeThumbnail theme={theme} />
                <Text variant="control" align="center">
                  {LABEL_BY_THEME[theme]}
                </Text>
                <CheckCircle isChecked={theme === selectedTheme} />
              </Touchable>
            ))}
          </View>
        </Card>
        <GroupCaption>System follows your device’s appearance.</GroupCaption>
      </PickerModal>
    </>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', paddingVertical: spacing.sm },
  option: { flex: 1, alignItems: 'center', gap: spacing.sm },
});
