import { screen } from '@testing-library/react-native';
import {
  advanceTimers,
  enterText,
  press,
  runAndFlush,
} from '../../support/interactions';
import { renderApp } from '../../support/render-app';

const CANCELLED = { ok: false, reason: 'cancelled' };
const FAILED = { ok: false, reason: 'failed' };

function renderLockedApp(biometrics = {}, url = '/settings') {
  return renderApp({
    url,
    settings: { isAppLockEnabled: true },
    seed: (_, app) => Object.assign(app.services.biometrics, biometrics),
  });
}

async function returnFromBackground(app, result) {
  app.services.biometrics.result = result;
  await app.setAppStatus('background');
  await app.setAppStatus('active');
}

const queryContent = (options) => screen.queryByText('Privacy mode', options);
const queryOverlay = () => screen.queryByTestId('privacy-overlay');
const getLockSwitch = () => screen.getByRole('switch', { name: /^Lock with/ });

describe('at launch', () => {
  it('opens the launch URL after one prompt', async () => {
    const app = await renderLockedApp();
    expect(queryContent()).toBeTruthy();
    expect(app.services.biometrics.promptMessages).toHaveLength(1);
  });

  it('mounts no screen before the first unlock', async () => {
    await renderLockedApp({ result: CANCELLED });
    expect(queryContent({ includeHiddenElements: true })).toBeNull();
  });

  it('does not prompt again after a cancelled prompt', async () => {
    const app = await renderLockedApp({ result: CANCELLED });
    expect(app.services.biometrics.promptMessages).toHaveLength(1);
  });

  it('says that an attempt failed', async () => {
    await renderLockedApp({ result: FAILED });
    expect(screen.getByText(/That didn’t work/)).toBeTruthy();
  });

  it('prompts again from the Unlock button', async () => {
    const app = await renderLockedApp({ result: CANCELLED });
    app.services.biometrics.result = { ok: true };
    await press('Unlock');
    expect(queryContent()).toBeTruthy();
  });

  it('opens on a device that has no passcode', async () => {
    await renderLockedApp({ method: 'none' });
    expect(queryContent()).toBeTruthy();
  });

  it('stays locked when the prompt throws', async () => {
    await renderLockedApp({ authenticate: () => Promise.reject(new Error()) });
    expect(queryContent()).toBeNull();
  });
});

describe('on return from the background', () => {
  it('hides the screens from VoiceOver until it is unlocked', async () => {
    await returnFromBackground(await renderLockedApp(), CANCELLED);
    expect(queryContent()).toBeNull();
  });

  it('keeps an editor’s draft', async () => {
    const app = await renderLockedApp({}, '/edit/category');
    await enterText('Category name', 'Pets');
    await returnFromBackground(app, { ok: true });
    expect(screen.getByDisplayValue('Pets')).toBeTruthy();
  });

  it('shows no toast while it is locked', async () => {
    const app = await renderLockedApp({}, '/edit/category');
    await enterText('Category name', 'Pets');
    await press('Save');
    await returnFromBackground(app, CANCELLED);
    expect(
      screen.queryByText('Pets added', { includeHiddenElements: true }),
    ).toBeNull();
  });

  it('also covers a modal that a link opens while it is locked', async () => {
    const app = await renderLockedApp();
    await returnFromBackground(app, CANCELLED);
    await app.openUrl('/edit/category');
    expect(
      screen.getAllByTestId('privacy-overlay', { includeHiddenElements: true }),
    ).toHaveLength(2);
  });

  it('does not mount a screen that a link opens while it is locked', async () => {
    const app = await renderLockedApp();
    await returnFromBackground(app, CANCELLED);
    await app.openUrl('/edit/category');
    expect(
      screen.queryByText('Save', { includeHiddenElements: true }),
    ).toBeNull();
  });

  it('shows the screen that a link opened after the unlock', async () => {
    const app = await renderLockedApp();
    await returnFromBackground(app, CANCELLED);
    await app.openUrl('/edit/category');
    await returnFromBackground(app, { ok: true });
    expect(screen.getByLabelText('Category name')).toBeTruthy();
  });

  it('treats a dialog that is confirmed while it is locked as cancelled', async () => {
    const app = await renderLockedApp({}, '/settings/delete-data');
    const erase = jest.spyOn(app.database, 'erase');
    await press('Delete all data');
    await returnFromBackground(app, CANCELLED);
    await app.answerDialog('Delete');
    expect(erase).not.toHaveBeenCalled();
  });

  it('ignores a success that arrives after another trip to the background', async () => {
    let resolvePrompt;
    const app = await renderLockedApp({
      authenticate: () => new Promise((resolve) => (resolvePrompt = resolve)),
    });
    await app.setAppStatus('background');
    await runAndFlush(() => resolvePrompt({ ok: true }));
    await app.setAppStatus('active');
    expect(queryContent()).toBeNull();
  });
});

describe('a backup that ends after the app has locked', () => {
  async function lockDuringBackup() {
    const app = await renderLockedApp({}, '/settings/backup');
    app.sqlFaults.readDelayMilliseconds = 1000;
    await press(/^Back up now/);
    await returnFromBackground(app, CANCELLED);
    app.sqlFaults.readDelayMilliseconds = 0;
    await advanceTimers(5000);
    return app;
  }

  it('opens no share sheet', async () => {
    const app = await lockDuringBackup();
    expect(app.services.files.sharedFiles).toEqual([]);
  });

  it('opens its share sheet after the unlock', async () => {
    const app = await lockDuringBackup();
    await returnFromBackground(app, { ok: true });
    expect(app.services.files.sharedFiles).toHaveLength(1);
  });
});

describe('in the app switcher', () => {
  it.each([
    [{ isAppLockEnabled: true }, true],
    [{ quickEntryPrivate: true }, true],
    [{}, false],
  ])('with %j, the app is covered: %s', async (settings, isCovered) => {
    const app = await renderApp({ settings });
    await app.setAppStatus('inactive');
    expect(queryOverlay() !== null).toBe(isCovered);
  });

  it('returns without a prompt', async () => {
    const app = await renderLockedApp();
    await app.setAppStatus('inactive');
    await app.setAppStatus('active');
    expect(queryOverlay()).toBeNull();
    expect(app.services.biometrics.promptMessages).toHaveLength(1);
  });
});

describe('the switch', () => {
  it.each([
    [false, { ok: true }, true],
    [false, CANCELLED, false],
    [true, { ok: true }, false],
    [true, FAILED, true],
  ])('from %s with %j is %s', async (isAppLockEnabled, result, expected) => {
    const app = await renderApp({
      url: '/settings',
      settings: { isAppLockEnabled },
    });
    app.services.biometrics.result = result;
    await press('Lock with Face ID', 'switch');
    expect(getLockSwitch().props.accessibilityState.checked).toBe(expected);
  });

  it('asks for a passcode on a device that has none', async () => {
    const app = await renderApp({ url: '/settings' });
    app.services.biometrics.method = 'none';
    await press(/^Lock with/, 'switch');
    expect(app.services.dialogs.getLastDialog().title).toBe(
      'Set a passcode first',
    );
  });

  it('turns off on a device that has no passcode', async () => {
    await renderLockedApp({ method: 'none' });
    await press('Lock with passcode', 'switch');
    expect(getLockSwitch()).not.toBeChecked();
  });
});
