import { createContext } from 'react';
import type { Dependencies } from '../adapters/Adapters';
import { resolveDocumentPath } from '../services/files/paths';
import { useRequiredContext } from './useRequiredContext';

export const DependenciesContext = createContext<Dependencies | null>(null);

export function useDependencies(): Dependencies {
  return useRequiredContext(DependenciesContext, 'DependenciesContext');
}

/** Returns the image URI of a path that is relative to the documents directory. */
export function useDocumentUri(relativePath: string): string {
  const { fileStore } = useDependencies();
  return fileStore.getUri(resolveDocumentPath(fileStore, relativePath));
}
