import { exportFormSchema } from '@/lib/export/schema';

test.each([
  'test@example.org',
  "o'brien+bits@mail.example.co.uk",
  'zoë@bücher.example',
  'a@example.xn--p1ai',
])('%s is a valid address', (address) => {
  expect(exportFormSchema.parse({ address })).toEqual({ address });
});

test('spaces around an address are dropped', () => {
  expect(exportFormSchema.parse({ address: ' a@example.org\n' }).address).toBe('a@example.org');
});

test.each([
  '',
  'test',
  'test@example',
  'test@example..org',
  'test@example.org.',
  'test@example,org',
  'te st@example.org',
  'a@example.org,b@example.org',
  'a@example.org\nBcc: b@example.org',
  'mailto:a@example.org',
  `${'a'.repeat(250)}@example.org`,
])('%j is not a valid address', (address) => {
  expect(exportFormSchema.safeParse({ address }).success).toBe(false);
});
