import { z } from 'zod';

const INVALID_ADDRESS_MESSAGE = 'Enter one address, like name@example.com.';

// The default pattern of zod rejects valid addresses with accents or international domains.
const LOCAL_ATOM = String.raw`[^\s\x00-\x1f@"(),.:;<>[\]\\]+`;
const DOMAIN_LABEL = String.raw`(?:[A-Za-z0-9-]|[^\s\x00-\x7f])+`;
const ADDRESS_PATTERN = new RegExp(
  `^${LOCAL_ATOM}(\\.${LOCAL_ATOM})*@${DOMAIN_LABEL}(\\.${DOMAIN_LABEL})+$`,
);

/** The longest address that SMTP can carry. */
const MAX_ADDRESS_LENGTH = 254;

export const exportFormSchema = z.object({
  address: z
    .string()
    .trim()
    .min(1, 'Enter an e-mail address.')
    .max(MAX_ADDRESS_LENGTH, INVALID_ADDRESS_MESSAGE)
    .regex(ADDRESS_PATTERN, INVALID_ADDRESS_MESSAGE),
});
