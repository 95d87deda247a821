import { createOverlayStore } from '../overlayStore';

const getTitles = (store) => store.getState().dialogs.map((dialog) => dialog.title);

test('dialogs queue in the order of their requests', () => {
  const store = createOverlayStore();
  store.showDialog({ title: 'First', actions: [] });
  store.showDialog({ title: 'Second', actions: [] });
  expect(getTitles(store)).toEqual(['First', 'Second']);
});

test('a repeated request shows one dialog', () => {
  const store = createOverlayStore();
  store.showDialog({ title: 'Delete?', actions: [] });
  store.showDialog({ title: 'Delete?', actions: [] });
  expect(getTitles(store)).toEqual(['Delete?']);
});

test('closing a dialog twice runs its callback once', () => {
  const store = createOverlayStore();
  const callback = jest.fn();
  store.showDialog({ title: 'Delete?', actions: [] });
  const [{ id }] = store.getState().dialogs;
  store.closeDialog(id, callback);
  store.closeDialog(id, callback);
  expect(callback).toHaveBeenCalledTimes(1);
});
