import { screen } from 'expo-router/testing-library';
import { enterText, press, runAndFlush } from '../../support/interactions';
import { pressDigits } from '../../support/quick-entry';
import { renderApp } from '../../support/render-app';

// The URLs of `DeepLink` in targets/widgets/DuelineWidgetBundle.swift.
const OVERVIEW_URL = 'dueline://';
const QUICK_ENTRY_URL = 'dueline://quick-entry';

/** iOS delivers a URL as a `Linking` event, which the router resolves differently from `router.navigate`. */
async function renderWithLinkEvents(options) {
  const addEventListener = jest.spyOn(
    jest.requireMock('expo-linking'),
    'addEventListener',
  );
  const app = await renderApp(options);
  const [, listener] = addEventListener.mock.lastCall;
  return { app, sendLink: (url) => runAndFlush(() => listener({ url })) };
}

it('opens Quick Entry above a draft and returns to it', async () => {
  const { sendLink } = await renderWithLinkEvents({ url: '/edit/entry' });
  await enterText('Name', 'Half-typed');
  await sendLink(QUICK_ENTRY_URL);
  await pressDigits('5');
  await press('Save');

  expect(screen).toHavePathname('/edit/entry');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Half-typed');
});

it('keeps the typed amount when Quick Entry is already open', async () => {
  const { sendLink } = await renderWithLinkEvents();
  await sendLink(QUICK_ENTRY_URL);
  await pressDigits('5');
  await sendLink(QUICK_ENTRY_URL);

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('5');
});

it.each(['/bills', '/timeline', '/edit/entry'])(
  'opens Overview from %s',
  async (url) => {
    const { sendLink } = await renderWithLinkEvents({ url });
    await sendLink(OVERVIEW_URL);

    expect(screen).toHavePathname('/');
  },
);

it.each([
  [OVERVIEW_URL, 'Keep editing', '/edit/entry'],
  [OVERVIEW_URL, 'Discard', '/'],
  ['dueline:///timeline/?source=shortcut', 'Discard', '/timeline'],
])(
  'asks before %s replaces a draft, and "%s" shows %s',
  async (url, answer, expectedPathname) => {
    const { app, sendLink } = await renderWithLinkEvents({
      url: '/edit/entry',
    });
    await enterText('Name', 'Half-typed');
    await sendLink(url);
    await app.answerDialog(answer);

    expect(screen).toHavePathname(expectedPathname);
  },
);

it('keeps a draft under a link to an unknown screen', async () => {
  const { sendLink } = await renderWithLinkEvents({ url: '/edit/entry' });
  await enterText('Name', 'Half-typed');
  await sendLink('dueline://no/such/screen');
  await press('Back');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Half-typed');
});

it('closes an open picker, which iOS dismisses to present Quick Entry', async () => {
  const { sendLink } = await renderWithLinkEvents({ url: '/search' });
  await press('Date range');
  await sendLink(QUICK_ENTRY_URL);
  await press('Close');

  expect(screen.queryByText('Use these dates')).not.toBeOnTheScreen();
});
