import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/button';
import {
  contentColumnStyle,
  useBottomPadding,
} from '../../components/content-insets';
import { Text } from '../../components/text';
import { useTheme } from '../../components/use-theme';
import { spacing } from '../../theme';
import { useAppLock } from './app-lock-store';
import { PrivacyOverlay } from './privacy-overlay';

export function LockScreen(): ReactElement {
  const { hasFailed, requestUnlock } = useAppLock();
  // The cover is dark in both schemes, so the button takes whichever variant is light.
  const { scheme } = useTheme();
  const bottom = useBottomPadding() + spacing.lg;
  return (
    <PrivacyOverlay>
      <View style={[contentColumnStyle, styles.footer, { bottom }]}>
        <Text
          role="alert"
          variant="control"
          color="onHeroSecondary"
          align="center"
        >
          {hasFailed
            ? 'That didn’t work. Try again, or use your passcode.'
            : 'Your bills are locked.'}
        </Text>
        <Button
          variant={scheme === 'dark' ? 'primary' : 'secondary'}
          icon={LockKeyhole}
          label="Unlock"
          onPress={requestUnlock}
        />
      </View>
    </PrivacyOverlay>
  );
}

const styles = StyleSheet.create({
  footer: { position: 'absolute', gap: spacing.lg },
});
