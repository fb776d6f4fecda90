import { useCallback, useRef, useState } from 'react';

interface DialogRequestState<Request, Result> {
  request: Request | null;
  openDialog: (request: Request) => Promise<Result>;
  closeDialog: (result: Result) => void;
}

/** Holds one dialog's request. A request that another replaces resolves with `cancelResult`. */
export function useDialogRequest<Request, Result>(
  cancelResult: Result,
): DialogRequestState<Request, Result> {
  const [request, setRequest] = useState<Request | null>(null);
  const resolveRef = useRef<(result: Result) => void>(null);

  const openDialog = useCallback(
    (nextRequest: Request) =>
      new Promise<Result>((resolve) => {
        resolveRef.current?.(cancelResult);
        resolveRef.current = resolve;
        setRequest(nextRequest);
      }),
    [cancelResult],
  );

  function closeDialog(result: Result): void {
    resolveRef.current?.(result);
    setRequest(null);
  }

  return { request, openDialog, closeDialog };
}
