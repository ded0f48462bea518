import { createAppGroupWidgetBridge } from '../../services/app-group-widget-bridge';

const mockListeners = new Map();
const mockNativeModule = {
  writeSnapshot: jest.fn(),
  consumePendingRoute: jest.fn(),
  addListener(eventName, listener) {
    mockListeners.set(eventName, listener);
    return { remove: () => mockListeners.delete(eventName) };
  },
};

jest.mock('expo', () => ({
  requireNativeModule: (name) => ({ WidgetBridge: mockNativeModule })[name],
}));

const emitPendingRoute = () => mockListeners.get('onPendingRoute')?.({});

describe('createAppGroupWidgetBridge', () => {
  it('passes the snapshot to the native module', () => {
    createAppGroupWidgetBridge().writeSnapshot('{"version":1}');

    expect(mockNativeModule.writeSnapshot).toHaveBeenCalledWith(
      '{"version":1}',
    );
  });

  it.each([
    ['/quick-entry', '/quick-entry'],
    [null, null],
    [undefined, null],
  ])('returns the native route %p as %p', (nativeRoute, expectedRoute) => {
    mockNativeModule.consumePendingRoute.mockReturnValue(nativeRoute);

    expect(createAppGroupWidgetBridge().consumePendingRoute()).toBe(
      expectedRoute,
    );
  });

  it('calls a listener until it unsubscribes', () => {
    const listener = jest.fn();
    const unsubscribe =
      createAppGroupWidgetBridge().subscribeToPendingRoute(listener);

    emitPendingRoute();
    unsubscribe();
    emitPendingRoute();

    expect(listener).toHaveBeenCalledTimes(1);
  });
});
