import { z } from 'zod';

import { countCodePoints, formatNumber } from '@/lib/format/text';

/** expo-sqlite on iOS truncates a string at U+0000. */
function removeNulCharacters(text: string): string {
  return text.replaceAll('\u0000', '');
}

function limitLength(schema: z.ZodString, label: string, maxLength: number): z.ZodString {
  return schema.refine(
    (text) => text.length <= maxLength || countCodePoints(text) <= maxLength,
    `${label} can be ${formatNumber(maxLength)} characters at most.`,
  );
}

/** Multiline text, stored as typed. `label` names the field in the user's error message. */
export function createTextSchema(label: string, maxLength: number): z.ZodString {
  return limitLength(z.string().overwrite(removeNulCharacters), label, maxLength);
}

/** Single-line text, stored trimmed. `label` names the field in the user's error message. */
export function createLineSchema(label: string, maxLength: number): z.ZodString {
  return limitLength(z.string().overwrite(removeNulCharacters).trim(), label, maxLength);
}
