import type { ReactElement } from 'react';
import { findNewEntryIssue } from '../../lib/forms/entry-drafts';
import { createEntryValues } from '../../lib/forms/entry-form';
import type { EntryEditorParameters } from '../../lib/routes';
import { useToday } from '../../stores/device-store';
import { useSettings } from '../../stores/settings-store';
import { useEditorSubmit } from '../schedule-fields/use-editor-submit';
import { ConvertToPlanButton } from './convert-to-plan-button';
import { AmountFields } from './detail-fields';
import { EntryFormScreen } from './entry-form-screen';
import { NameSuggestions } from './name-suggestions';
import { NewEntryFields } from './new-entry-fields';
import { useCreateEntry } from './use-create-entry';
import { useEntryForm } from './use-entry-form';

export function NewEntryEditor({
  repeat,
  date,
}: Pick<EntryEditorParameters, 'repeat' | 'date'>): ReactElement {
  const today = useToday();
  const currency = useSettings((settings) => settings.currency);
  const reminderDays = useSettings((settings) => settings.reminderDefaultDays);
  const form = useEntryForm({
    initialValues: createEntryValues(
      { currency, date: date ?? today, repeat: repeat ? 'month' : 'none' },
      reminderDays,
    ),
    findIssue: findNewEntryIssue,
  });
  const submission = useEditorSubmit(form, useCreateEntry());

  return (
    <EntryFormScreen form={form} submission={submission} title="New entry">
      <AmountFields autoFocus />
      <NewEntryFields offersOneOff suggestions={<NameSuggestions />} />
      <ConvertToPlanButton onPlanSaved={submission.leaveScreen} />
    </EntryFormScreen>
  );
}
