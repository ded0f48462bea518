import { renderApp } from './render-app';

/** Renders `Component` as a route, with the app's providers. `options` are those of `renderApp`. */
export function renderComponent(Component, options = {}) {
  return renderApp({
    url: '/component',
    routes: { component: Component },
    ...options,
  });
}
