let isRunning = false;

export function runSuccessHandler(handleSuccess: () => void): void {
  isRunning = true;
  try {
    handleSuccess();
  } finally {
    isRunning = false;
  }
}

/** Whether the caller runs inside an action's `onSuccess`. A fast response can arrive before `isPending` has rendered. */
export function isSuccessHandlerRunning(): boolean {
  return isRunning;
}
