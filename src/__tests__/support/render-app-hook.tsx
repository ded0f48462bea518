import { renderApp } from './render-app';

/** Calls `useHook` in a pushed screen of the running app. `result.current` is its latest return value. */
export async function renderAppHook(useHook, options = {}) {
  const result = { current: undefined };
  function HookRoute() {
    Object.assign(result, { current: useHook() });
    return null;
  }
  const app = await renderApp({
    ...options,
    url: '/hook',
    routes: { hook: HookRoute },
  });
  return { app, result };
}
