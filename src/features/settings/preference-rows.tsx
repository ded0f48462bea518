import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import Coins from 'lucide-react-native/icons/coins';
import Shapes from 'lucide-react-native/icons/shapes';
import { type ReactElement, useState } from 'react';
import { CurrencyPicker } from '../../components/currency-picker';
import { ListRow } from '../../components/list-row';
import { OptionField } from '../../components/option-picker';
import { SettingsBadge } from '../../components/settings-badge';
import { useFormatter } from '../../components/use-formatter';
import { useCategoryIndexQuery } from '../../queries/category-index';
import { useSettings, useUpdateSettings } from '../../stores/settings-store';
import { listDaysBeforeOptions } from '../reminders/reminder-options';
import { ThemeRow } from './theme-row';

export function PreferenceRows(): ReactElement {
  const formatter = useFormatter();
  const settings = useSettings((allSettings) => allSettings);
  const updateSettings = useUpdateSettings();
  const [isCurrencyPickerVisible, setIsCurrencyPickerVisible] = useState(false);
  const topLevelCategories = useCategoryIndexQuery().data?.categories.filter(
    ({ parentId }) => parentId === null,
  );

  return (
    <>
      <ListRow
        label="Categories"
        value={
          topLevelCategories &&
          formatter.formatNumber(topLevelCategories.length)
        }
        leading={<SettingsBadge icon={Shapes} color="violet" />}
        onPress={() => router.push('/settings/categories')}
      />
      <ListRow
        label="Currency"
        value={settings.currency}
        leading={<SettingsBadge icon={Coins} color="amber" />}
        onPress={() => setIsCurrencyPickerVisible(true)}
      />
      <CurrencyPicker
        isVisible={isCurrencyPickerVisible}
        onClose={() => setIsCurrencyPickerVisible(false)}
        value={settings.currency}
        onChange={(currency) => updateSettings({ currency })}
      />
      <OptionField
        label="Remind me"
        leading={<SettingsBadge icon={Bell} color="orange" />}
        options={listDaysBeforeOptions(formatter)}
        footer="The default for new bills. Each bill keeps its own reminder."
        value={settings.reminderDefaultDays}
        onChange={(reminderDefaultDays) =>
          updateSettings({ reminderDefaultDays })
        }
      />
      <ThemeRow />
    </>
  );
}
