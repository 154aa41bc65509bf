import { useCallback, useRef, useState } from 'react';

export interface PendingJob<Input, Output> {
  readonly id: number;
  readonly input: Input;
  readonly resolve: (output: Output) => void;
  readonly reject: (error: unknown) => void;
}

interface PendingJobs<Input, Output> {
  /** Oldest first. A job is removed when it is resolved or rejected. */
  readonly jobs: readonly PendingJob<Input, Output>[];
  readonly submitJob: (input: Input) => Promise<Output>;
}

/** Turns calls into state, for work that needs a mounted view. `submitJob` is stable. */
export function usePendingJobs<Input, Output>(): PendingJobs<Input, Output> {
  const [jobs, setJobs] = useState<readonly PendingJob<Input, Output>[]>([]);
  const nextJobId = useRef(0);

  const submitJob = useCallback((input: Input) => {
    const id = nextJobId.current++;
    return new Promise<Output>((resolve, reject) => {
      setJobs((currentJobs) => [...currentJobs, { id, input, resolve, reject }]);
    }).finally(() => setJobs((currentJobs) => currentJobs.filter((job) => job.id !== id)));
  }, []);

  return { jobs, submitJob };
}
