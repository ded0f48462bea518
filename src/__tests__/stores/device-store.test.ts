import { createDeviceStore, watchDevice } from '../../stores/device-store';
import { createFakeServices } from '../support/fake-services';

function setUp(localTime) {
  const services = createFakeServices(localTime);
  const store = createDeviceStore(services);
  const stopWatching = watchDevice(store, services);
  return { ...services, store, stopWatching };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('changes today at midnight', () => {
  const { clock, store } = setUp('2027-01-10T23:59:45');

  clock.setNow('2027-01-11T00:00:00');
  jest.advanceTimersByTime(15_000);

  expect(store.getState().today).toBe('2027-01-11');
});

it('follows a clock that was set back within a minute', () => {
  const { clock, store } = setUp('2027-01-10T08:00');

  clock.setNow('2027-01-09T22:00');
  jest.advanceTimersByTime(60_000);

  expect(store.getState().today).toBe('2027-01-09');
});

it('reads the date and the region on foreground', () => {
  const { appState, clock, locale, store } = setUp('2027-01-10T08:00');
  appState.setStatus('background');
  clock.setNow('2027-03-01T08:00');
  locale.setRegion('DE');

  appState.setStatus('active');

  expect(store.getState()).toMatchObject({
    today: '2027-03-01',
    locale: { regionCode: 'DE' },
  });
});

it('keeps the identity of an unchanged locale', () => {
  const { appState, store } = setUp('2027-01-10T08:00');
  const { locale } = store.getState();

  appState.setStatus('active');

  expect(store.getState().locale).toBe(locale);
});

it('leaves no timer once stopped', () => {
  const { appState, stopWatching } = setUp('2027-01-10T08:00');
  appState.setStatus('active');

  stopWatching();

  expect(jest.getTimerCount()).toBe(0);
});
