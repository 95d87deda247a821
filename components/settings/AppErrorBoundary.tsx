import type { PropsWithChildren, ReactNode } from 'react';

export function AppErrorBoundary({ children }: PropsWithChildren): ReactNode {
  return children;
}
