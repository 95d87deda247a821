import type { ReactNode } from 'react';

import { JokeEditor } from '@/components/jokes/JokeEditor';

export default function NewJokeRoute(): ReactNode {
  return <JokeEditor joke={null} />;
}
