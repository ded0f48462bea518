import { downloadFile } from '../support/download-file';
import type { Scene } from './scene';

export const BACKUP_SCENES: Scene[] = [
  {
    name: 'settings-backup',
    options: { data: 'sample', url: '/settings' },
    async run(driver) {
      const { capture, pickFile, reloadAt, tap, waitForText } = driver;
      await tap('Back up and restore');
      await waitForText('None yet');
      await capture('empty');
      const backup = await downloadFile(driver, 'Back up now');
      await tap('Restore from a file');
      await capture('choose');
      await pickFile('Choose a file', 'backup.jsonl', backup.slice(0, 2000));
      await waitForText('This backup is incomplete');
      await capture('refused');
      await pickFile('Choose another file', 'backup.jsonl', backup);
      await waitForText('In this backup');
      await capture('preview');
      await tap('Restore this backup');
      await tap('Restore');
      await waitForText('Your data is back');
      await capture('restored');
      await tap('Back');
      await waitForText(/^Before a restore/);
      await capture('automatic');
      await tap('Back');
      await tap('Delete all data');
      await waitForText('What will be deleted');
      await capture('delete');
      await tap('Delete all data');
      await capture('delete-confirmation');

      await reloadAt('/settings/restore?writes=hang');
      await pickFile('Choose a file', 'backup.jsonl', backup);
      await tap('Restore this backup');
      await tap('Restore');
      await waitForText('Keep Dueline open');
      await capture('restoring');
    },
  },
];
