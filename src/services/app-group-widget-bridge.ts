import { type NativeModule, requireNativeModule } from 'expo';
import type { WidgetBridge } from './widget-bridge';

/** modules/widget-bridge/ios/WidgetBridgeModule.swift */
type WidgetBridgeModule = InstanceType<
  typeof NativeModule<{ onPendingRoute(): void }>
> & {
  writeSnapshot(snapshotJson: string): void;
  consumePendingRoute(): string | null | undefined;
};

export function createAppGroupWidgetBridge(): WidgetBridge {
  const nativeModule = requireNativeModule<WidgetBridgeModule>('WidgetBridge');

  return {
    writeSnapshot: (snapshotJson) => nativeModule.writeSnapshot(snapshotJson),
    consumePendingRoute: () => nativeModule.consumePendingRoute() ?? null,
    subscribeToPendingRoute(listener) {
      const subscription = nativeModule.addListener('onPendingRoute', () =>
        listener(),
      );
      return () => subscription.remove();
    },
  };
}
