import { ApiError } from '../../lib/apiError';

const IDLE_TIMEOUT_MS = 15_000;

export interface TransferContext {
  signal: AbortSignal;
  /** Called whenever bytes were sent or received. */
  restartTimeout: () => void;
}

/**
 * Runs a file transfer, which may take any time as long as it makes progress. Rejects with TIMEOUT or NETWORK_ERROR.
 * `cancelSignal` aborts it early.
 */
export async function runTransfer<Result>(
  transfer: (context: TransferContext) => Promise<Result>,
  cancelSignal?: AbortSignal,
): Promise<Result> {
  const controller = new AbortController();
  const abortTransfer = (): void => controller.abort();
  let timer = setTimeout(abortTransfer, IDLE_TIMEOUT_MS);

  function restartTimeout(): void {
    clearTimeout(timer);
    timer = setTimeout(abortTransfer, IDLE_TIMEOUT_MS);
  }

  cancelSignal?.addEventListener('abort', abortTransfer);
  if (cancelSignal?.aborted) {
    abortTransfer();
  }
  try {
    // On iOS, a response that fails before its body is read neither settles that read nor observes the signal.
    return await Promise.race([
      transfer({ signal: controller.signal, restartTimeout }),
      rejectOnAbort(controller.signal),
    ]);
  } catch {
    throw controller.signal.aborted && !cancelSignal?.aborted
      ? new ApiError('TIMEOUT', `File transfer made no progress for ${IDLE_TIMEOUT_MS} ms`)
      : new ApiError('NETWORK_ERROR', 'File transfer received no response from the API');
  } finally {
    clearTimeout(timer);
    cancelSignal?.removeEventListener('abort', abortTransfer);
  }
}

function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
}
