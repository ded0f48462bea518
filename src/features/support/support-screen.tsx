import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import Heart from 'lucide-react-native/icons/heart';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Info from 'lucide-react-native/icons/info';
import { type ReactElement, useContext, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../components/button';
import { closeScreen } from '../../components/close-screen';
import { EmptyState } from '../../components/empty-state';
import { ListGroup } from '../../components/list-group';
import { ListRow } from '../../components/list-row';
import { Screen } from '../../components/screen';
import { SettingsBadge } from '../../components/settings-badge';
import {
  type EntitlementOutcome,
  type EntitlementsStore,
  EntitlementsStoreContext,
} from '../../stores/entitlements-store';

const TITLE = 'Support Dueline';

const NOTICE_BY_OUTCOME = {
  pending: {
    icon: Clock,
    color: 'amber',
    label: 'Waiting for the App Store',
    subtitle: 'You can leave this screen. It will finish by itself.',
  },
  purchased: {
    icon: CircleCheck,
    color: 'green',
    label: 'Purchase complete',
    subtitle: 'It applies on all your devices.',
  },
  restored: {
    icon: CircleCheck,
    color: 'green',
    label: 'Purchase restored',
    subtitle: 'Welcome back.',
  },
  nothingToRestore: {
    icon: Info,
    color: 'slate',
    label: 'Nothing to restore',
    subtitle: 'This Apple Account has no earlier purchase.',
  },
  refused: {
    icon: Info,
    color: 'slate',
    label: 'Request declined',
    subtitle: 'It was canceled or not approved, so nothing changed.',
  },
  failed: {
    icon: CircleAlert,
    color: 'orange',
    label: 'Couldn’t reach the App Store',
    subtitle: 'Nothing changed. Check your connection and try again.',
  },
} as const;

function OutcomeNotice({
  outcome,
}: {
  outcome: Exclude<EntitlementOutcome, 'running'>;
}): ReactElement {
  const { icon, color, label, subtitle } = NOTICE_BY_OUTCOME[outcome];
  useEffect(() => AccessibilityInfo.announceForAccessibility(label), [label]);
  return (
    <ListGroup>
      <ListRow
        label={label}
        subtitle={subtitle}
        leading={<SettingsBadge icon={icon} color={color} />}
      />
    </ListGroup>
  );
}

function SupportOffer({ store }: { store: EntitlementsStore }): ReactElement {
  const { status, lastRequest, sendRequest } = useStore(store);
  const outcome = lastRequest?.outcome;
  const busyAction =
    outcome === 'running' || outcome === 'pending' ? lastRequest?.action : null;

  return (
    <Screen title={TITLE}>
      {status === 'active' ? (
        <EmptyState
          icon={HeartHandshake}
          title="You’re a supporter"
          message="Thank you. You help keep Dueline free of ads and tracking."
        />
      ) : (
        <EmptyState
          icon={Heart}
          title="Enjoying Dueline?"
          message="Every feature is free, with no ads or tracking. Becoming a supporter helps keep it that way."
        />
      )}
      {outcome && outcome !== 'running' && <OutcomeNotice outcome={outcome} />}
      {status === 'inactive' && (
        <>
          <Button
            label="Become a supporter"
            isBusy={busyAction === 'purchase'}
            isDisabled={busyAction === 'restore'}
            onPress={() => sendRequest('purchase')}
          />
          <Button
            variant="secondary"
            label="Restore purchase"
            isBusy={busyAction === 'restore'}
            isDisabled={busyAction === 'purchase'}
            onPress={() => sendRequest('restore')}
          />
        </>
      )}
    </Screen>
  );
}

export function SupportScreen(): ReactElement {
  const store = useContext(EntitlementsStoreContext);
  if (store) return <SupportOffer store={store} />;
  // Only a link leads here in a build that sells nothing.
  return (
    <Screen title="">
      <EmptyState
        icon={Heart}
        title="Nothing to buy"
        message="Every feature of Dueline is free."
        action={{ label: 'Go back', onPress: closeScreen }}
      />
    </Screen>
  );
}
