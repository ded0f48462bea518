import { router } from 'expo-router';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactElement } from 'react';
import { EmptyState } from '../../components/empty-state';
import { Screen } from '../../components/screen';

export function NotFoundScreen(): ReactElement {
  return (
    <Screen title="">
      <EmptyState
        icon={Unlink}
        title="Nothing at this link"
        message="It may be mistyped or out of date. Your bills are right where you left them."
        action={{
          label: 'Go to Overview',
          onPress: () => router.dismissTo('/'),
        }}
      />
    </Screen>
  );
}
