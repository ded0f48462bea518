import { router } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/button';
import { Card } from '../../components/card';
import { GroupCaption } from '../../components/list-group';
import { Screen } from '../../components/screen';
import { Text } from '../../components/text';
import { QUICK_ENTRY_ROUTE } from '../../lib/routes';
import { spacing } from '../../theme';
import {
  ActionButtonPreview,
  ControlCenterPreview,
  HomeScreenPreview,
  LockScreenPreview,
  SiriPreview,
} from './widget-previews';

type Guide = {
  title: string;
  summary: string;
  Preview: ComponentType;
  steps: string[];
};

const GUIDES: Guide[] = [
  {
    title: 'Home Screen',
    summary: 'Your next three bills, and a “+” for Quick Entry.',
    Preview: HomeScreenPreview,
    steps: [
      'Touch and hold an empty spot on the Home Screen.',
      'Tap Edit, then Add Widget. Before iOS 18, tap “+”.',
      'Choose Dueline and a size, then tap Add Widget.',
    ],
  },
  {
    title: 'Lock Screen',
    summary:
      'How many bills are overdue or due within a week, and a “+” for Quick Entry.',
    Preview: LockScreenPreview,
    steps: [
      'Touch and hold the Lock Screen, then tap Customize.',
      'Choose Lock Screen if asked, then tap Add Widgets.',
      'Choose Dueline, then Bills due or Quick Entry.',
    ],
  },
  {
    title: 'Control Center',
    summary: 'Quick Entry from any app, on iOS 18 or later.',
    Preview: ControlCenterPreview,
    steps: [
      'Open Control Center and tap “+” at the top left.',
      'Tap Add a Control.',
      'Search for Dueline and choose Quick Entry.',
    ],
  },
  {
    title: 'Action Button',
    summary:
      'Press and hold to open Quick Entry, on iPhones that have the button.',
    Preview: ActionButtonPreview,
    steps: [
      'Open the Settings app and tap Action Button.',
      'Swipe to Shortcut and tap Choose a Shortcut.',
      'Choose Dueline, then Quick Entry.',
    ],
  },
  {
    title: 'Siri',
    summary:
      'There is nothing to set up. Say “Log a payment in Dueline” or “Add an expense in Dueline”.',
    Preview: SiriPreview,
    steps: [],
  },
];

function GuideCard({ title, summary, Preview, steps }: Guide): ReactElement {
  return (
    <Card>
      <Preview />
      <View>
        <Text variant="section" role="heading">
          {title}
        </Text>
        <Text variant="caption" color="textSecondary">
          {summary}
        </Text>
      </View>
      {steps.map((step, index) => (
        <View key={step} accessible style={styles.step}>
          <Text variant="rowTitle" color="primary" style={styles.stepNumber}>
            {index + 1}
          </Text>
          <Text style={styles.stepText}>{step}</Text>
        </View>
      ))}
    </Card>
  );
}

export function WidgetGuideScreen(): ReactElement {
  return (
    <Screen title="Widgets and shortcuts">
      {GUIDES.map((guide) => (
        <GuideCard key={guide.title} {...guide} />
      ))}
      <GroupCaption>
        Widgets show amounts unless Privacy mode is on. In Dueline, touch and
        hold “+” on Overview to open Quick Entry.
      </GroupCaption>
      <Button
        variant="secondary"
        label="Try Quick Entry"
        onPress={() => router.push(QUICK_ENTRY_ROUTE)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  stepNumber: { minWidth: spacing.card },
  stepText: { flex: 1 },
});
