import type { ReactNode } from 'react';
import { Text } from 'react-native';

import { createStylesHook } from '@/hooks/createStylesHook';
import { splitMatches } from '@/lib/jokes/search';

/** Marks each occurrence of `term`. It must be a child of an AppText. */
export function HighlightedText({ text, term }: { text: string; term: string }): ReactNode {
  const styles = useStyles();
  return splitMatches(text, term).map((segment, index) =>
    segment.isMatch ? (
      <Text key={index} testID="search-match" style={styles.match}>
        {segment.text}
      </Text>
    ) : (
      segment.text
    ),
  );
}

const useStyles = createStylesHook((colors) => ({
  match: { backgroundColor: colors.workingContainer, color: colors.onSurface },
}));
