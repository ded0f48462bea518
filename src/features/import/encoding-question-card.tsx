import Languages from 'lucide-react-native/icons/languages';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/button';
import { OptionPicker } from '../../components/option-picker';
import { Text } from '../../components/text';
import { useTheme } from '../../components/use-theme';
import type { LegacyEncoding } from '../../lib/csv-import';
import { accentColors, spacing } from '../../theme';
import {
  ENCODING_FOOTER,
  formatSampleWords,
  listEncodingOptions,
} from './encoding-options';
import { NoticeCard } from './notice-card';
import { useMaskNumbers } from './use-mask-numbers';

type EncodingQuestionCardProps = {
  guess: LegacyEncoding;
  onAnswer: (encoding: string) => void;
};

/** A file does not name its code page, so the person confirms the guess before anything is imported. */
export function EncodingQuestionCard({
  guess,
  onAnswer,
}: EncodingQuestionCardProps): ReactElement {
  const { colors } = useTheme();
  const maskNumbers = useMaskNumbers();
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  return (
    <NoticeCard
      icon={Languages}
      color={accentColors.amber}
      title="Is this spelled right?"
      message="The file doesn’t say which alphabet it uses, so check these words from it."
    >
      <View style={[styles.words, { borderColor: colors.outline }]}>
        <Text variant="section">
          {maskNumbers(formatSampleWords(guess.sample, guess.name))}
        </Text>
      </View>
      <Button
        variant="secondary"
        label="Yes, that’s right"
        onPress={() => onAnswer(guess.name)}
      />
      <Button
        variant="secondary"
        label="No, show others"
        onPress={() => setIsPickerVisible(true)}
      />
      <OptionPicker
        title="Alphabet"
        isVisible={isPickerVisible}
        onClose={() => setIsPickerVisible(false)}
        options={listEncodingOptions(guess, maskNumbers)}
        footer={ENCODING_FOOTER}
        value={guess.name}
        onChange={onAnswer}
      />
    </NoticeCard>
  );
}

const styles = StyleSheet.create({
  words: {
    marginBottom: spacing.sm,
    paddingLeft: spacing.md,
    borderLeftWidth: 3,
  },
});
