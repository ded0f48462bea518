import { createToastStore } from '../../stores/toast-store';

it('removes the clearance of a screen that loses focus', () => {
  const store = createToastStore();

  store.getState().setClearance(96)();

  expect(store.getState().clearance).toBeNull();
});

it('keeps the clearance of the next screen when the previous one loses focus later', () => {
  const store = createToastStore();
  const removeSheetClearance = store.getState().setClearance(480);
  store.getState().setClearance(96);

  removeSheetClearance();

  expect(store.getState().clearance).toEqual({ height: 96 });
});
