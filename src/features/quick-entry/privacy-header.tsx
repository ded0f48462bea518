import Eye from 'lucide-react-native/icons/eye';
import { memo, type ReactElement } from 'react';
import { IconButton } from '../../components/icon-button';
import { ScreenHeader } from '../../components/screen';
import { Switch } from '../../components/switch';

// VoiceOver, Voice Control and Switch Control send `activate` instead of a touch, so it toggles.
const TOGGLE_ACTIONS = [{ name: 'activate' }];

type PrivacyHeaderProps = {
  isPrivate: boolean;
  isRevealed: boolean;
  onChangePrivate: (isPrivate: boolean) => void;
  onChangeRevealed: (isRevealed: boolean) => void;
};

/** Memoized, so that a key press does not reconfigure the native header. */
export const PrivacyHeader = memo(function PrivacyHeader({
  isPrivate,
  isRevealed,
  onChangePrivate,
  onChangeRevealed,
}: PrivacyHeaderProps): ReactElement {
  return (
    <ScreenHeader
      title="Quick Entry"
      headerCenter={
        <Switch label="Private" isOn={isPrivate} onChange={onChangePrivate} />
      }
      headerRight={
        isPrivate ? (
          <IconButton
            icon={Eye}
            label={isRevealed ? 'Hide amount' : 'Show amount'}
            variant={isRevealed ? 'primary' : 'muted'}
            onPressIn={() => onChangeRevealed(true)}
            onPressOut={() => onChangeRevealed(false)}
            accessibilityActions={TOGGLE_ACTIONS}
            onAccessibilityAction={() => onChangeRevealed(!isRevealed)}
          />
        ) : undefined
      }
    />
  );
});
