import Cloud from 'lucide-react-native/icons/cloud';
import type { ReactElement } from 'react';
import { SettingsBadge } from '../../components/settings-badge';
import { SwitchRow } from '../../components/switch';
import { useSettings } from '../../stores/settings-store';
import { useSyncEngine } from '../../stores/sync-store';

export function SyncSwitchRow({
  subtitle,
}: {
  subtitle?: string;
}): ReactElement {
  const engine = useSyncEngine();
  const isEnabled = useSettings((settings) => settings.syncEnabled);
  return (
    <SwitchRow
      label="iCloud sync"
      subtitle={subtitle}
      leading={<SettingsBadge icon={Cloud} color="teal" />}
      isOn={isEnabled}
      onChange={(isOn) => void (isOn ? engine.enable() : engine.disable())}
    />
  );
}
