import { expect, test } from '@playwright/test';

test('a tour of every tab, the timer and the recorder requests nothing but the bundled files', async ({
  page,
  baseURL,
}) => {
  const urls = [];
  page.on('request', (request) => urls.push(request.url()));
  page.on('websocket', (socket) => urls.push(socket.url()));
  const press = (name, role = 'button') => page.getByRole(role, { name }).first().click();

  await page.goto('/?seed=demo');
  for (const name of ['Airport bit', 'Save']) await press(name);
  await press('Set Lists', 'tab');
  for (const name of ['Tuesday mic', 'Back']) await press(name);
  await press('Shows', 'tab');
  for (const name of ['The Back Room', 'Timer', 'Close', 'Record', 'Close', /^Back$/])
    await press(name);
  await press('Settings', 'tab');
  await page.getByLabel('E-mail address').fill('test@example.org');
  await press('Send');
  await page.getByRole('link', { name: 'jokes.csv' }).waitFor();

  const bundledFile = /^\/(\?seed=demo|favicon\.ico|_expo\/static\/.*|assets\/.*)$/;
  expect(urls.filter((url) => !bundledFile.test(url.replace(baseURL, '')))).toEqual([]);
});
