import type { ReactElement } from 'react';
import { Button } from '../../components/button';
import type { ConfirmRequest } from '../../services/dialogs';
import { useServices } from '../../stores/services-context';
import { useSyncEngine } from '../../stores/sync-store';
import { useShowToast } from '../../stores/toast-store';
import type { SyncAnswer } from '../../sync/sync-engine';
import type { SyncQuestion } from '../../sync/sync-status';
import { deleteRecordCopies } from '../backup/delete-record-copies';

type AnswerText = { label: string; confirmation: ConfirmRequest };

const ERASE_WARNING =
  'Every bill, plan, payment and automatic backup on this device will be deleted';

const ANSWER_TEXTS: Record<
  SyncQuestion['reason'],
  Record<SyncAnswer, AnswerText>
> = {
  accountChanged: {
    upload: {
      label: 'Merge with this account',
      confirmation: {
        title: 'Merge with this account?',
        message:
          'Everything on this device is uploaded to the iCloud account that’s signed in now, and merged with what it already has.',
        confirmLabel: 'Merge',
      },
    },
    erase: {
      label: 'Replace with iCloud’s data',
      confirmation: {
        title: 'Replace this device’s data?',
        message: `${ERASE_WARNING}, and replaced with what this iCloud account has. Changes that never synced can’t be recovered.`,
        confirmLabel: 'Replace',
        isDestructive: true,
      },
    },
  },
  cloudCopyRemoved: {
    upload: {
      label: 'Upload it again',
      confirmation: {
        title: 'Upload your data again?',
        message:
          'Everything on this device goes back to iCloud and to your other devices that sync.',
        confirmLabel: 'Upload',
      },
    },
    erase: {
      label: 'Delete it here too',
      confirmation: {
        title: 'Delete this device’s data?',
        message: `${ERASE_WARNING}. This may be the last copy, and you can’t undo it.`,
        confirmLabel: 'Delete',
        isDestructive: true,
      },
    },
  },
};

export function SyncQuestionActions({
  question,
}: {
  question: SyncQuestion;
}): ReactElement {
  const engine = useSyncEngine();
  const services = useServices();
  const showToast = useShowToast();
  const texts = ANSWER_TEXTS[question.reason];

  /** Resolves with false when this device's storage failed. The status shows a failure of the run that follows. */
  async function applyAnswer(answer: SyncAnswer): Promise<boolean> {
    // The files go first: after a failure the question is still there to answer again.
    if (answer === 'erase' && !(await deleteRecordCopies(services)))
      return false;
    const result = await engine.answerQuestion(question, answer);
    return result.ok || result.problem.reason !== 'storageFailed';
  }

  async function submitAnswer(answer: SyncAnswer): Promise<void> {
    if (!(await services.dialogs.confirm(texts[answer].confirmation))) return;
    if (await applyAnswer(answer)) return;
    showToast({
      message: 'Couldn’t finish that. Please try again.',
      tone: 'error',
    });
  }

  return (
    <>
      <Button
        label={texts.upload.label}
        onPress={() => void submitAnswer('upload')}
      />
      <Button
        label={texts.erase.label}
        variant="danger"
        onPress={() => void submitAnswer('erase')}
      />
      <Button
        label="Turn off sync"
        variant="text"
        onPress={() => void engine.disable()}
      />
    </>
  );
}
