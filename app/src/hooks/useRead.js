import { useEffect, useState } from 'react';

/**
 * The result of an async `read` (made with useCallback), read again whenever it or `revision`
 * changes. Gives `{ data, error, loading, retry }`; the last data stays while the next loads.
 */
export function useRead(read, revision) {
  const [attempt, setAttempt] = useState(0);
  const [result, setResult] = useState({});

  useEffect(() => {
    let wanted = true;
    read().then(
      (data) => wanted && setResult({ data, read }),
      (error) => wanted && setResult({ error, read }),
    );
    return () => {
      wanted = false;
    };
  }, [read, revision, attempt]);

  return {
    data: result.data,
    error: result.error,
    loading: result.read !== read,
    retry: () => setAttempt(attempt + 1),
  };
}
