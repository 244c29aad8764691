import { useEffect, useState } from 'react';
import { useDependencies } from '../contexts/DependenciesContext';
import type { PermissionStatus, PhotoSource } from '../domain/photo';

export interface PhotoAccessProblem {
  source: PhotoSource;
  status: Exclude<PermissionStatus, 'granted'>;
}

/** State that clears itself when the user returns to the app with the permission granted. */
export function usePhotoAccessProblem() {
  const { lifecycle, permissions } = useDependencies();
  const [problem, setProblem] = useState<PhotoAccessProblem | null>(null);

  useEffect(() => {
    if (!problem || problem.status === 'unavailable') return;
    return lifecycle.onForeground(() => {
      void permissions.checkPermission(problem.source).then(status => {
        if (status === 'granted') setProblem(null);
      });
    });
  }, [lifecycle, permissions, problem]);

  return [problem, setProblem] as const;
}
