import { moveRow } from '@/lib/database/sortOrder';
import { createExportMessage } from '@/lib/export/message';
import { addJoke, addSetList, openTestStore } from '@/test/support/factories';

function exportStore(store) {
  const { body, attachments } = createExportMessage(store.getState(), 'test@example.org');
  return { body, csv: attachments[0].text, setListsText: attachments[1].text };
}

test('setlists.txt has each list with its numbered jokes, lengths and total', () => {
  const { store } = openTestStore();
  const airport = addJoke(store, 'Airport bit', { durationSec: 150 });
  const fridge = addJoke(store, 'Smart fridge', { durationSec: 105 });
  const untimed = addJoke(store, 'Landlord', { durationSec: 0 });
  addSetList(store, 'Tuesday mic', [fridge, airport, untimed], 240);
  addSetList(store, 'New stuff');

  expect(exportStore(store).setListsText).toBe(`Tuesday mic
1. Smart fridge (1:45)
2. Airport bit (2:30)
3. Landlord (no time set)
Total: at least 4:15
Target: 4:00 (+0:15 over)

New stuff
Total: 0:00
`);
});

test('setlists.txt says so when there are no set lists', () => {
  expect(exportStore(openTestStore().store).setListsText).toBe('No set lists yet.\n');
});

test('jokes are in the order of the user', () => {
  const { store } = openTestStore();
  const first = addJoke(store, 'First');
  const second = addJoke(store, 'Second');
  store.write((transaction) => moveRow(transaction, 'joke', second, first));
  expect(exportStore(store).csv).toMatch(/Second.*First/s);
});

test('the body is a summary that quotes no material', () => {
  const { store } = openTestStore();
  addSetList(store, 'Tuesday mic', [addJoke(store, 'Airport bit')]);
  const { body } = exportStore(store);
  expect(body).toMatch(/1 joke,.*1 set list\..*Audio is not included/s);
  expect(body).not.toMatch(/Airport|Tuesday/);
});
