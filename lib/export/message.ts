import { formatCount } from '@/lib/format/text';
import type { MailMessage } from '@/lib/services/sharing';
import type { Data } from '@/lib/store/dataStore';

import { formatJokesCsv } from './jokesCsv';
import { formatSetListsText } from './setListsText';

export function createExportMessage(data: Data, address: string): MailMessage {
  return {
    recipients: [address],
    subject: 'Jokes and set lists from Tightset',
    body: [
      'Exported from Tightset:',
      '',
      `jokes.csv has ${formatCount(data.jokes.rows.length, 'joke')}, with status, length and notes.`,
      `setlists.txt has ${formatCount(data.setLists.rows.length, 'set list')}.`,
      '',
      'Audio is not included.',
    ].join('\n'),
    attachments: [
      { name: 'jokes.csv', mimeType: 'text/csv', text: formatJokesCsv(data.jokes.rows) },
      { name: 'setlists.txt', mimeType: 'text/plain', text: formatSetListsText(data) },
    ],
  };
}
