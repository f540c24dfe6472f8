/** A clear that no change follows within this time has taken effect. */
const CLEAR_DURATION_MS = 1000;
/** A shorter text, or a box suffix such as `-10`, is the end of a code. */
const WHOLE_CODE_PATTERN = /^[^-].{2}/;

interface WedgeReader {
  observeText: (text: string) => void;
  /** Returns the part of the submitted `text` that belongs to the latest scan. */
  readCode: (text: string) => string;
  /** Calls `clearInput`, unless that would erase the start of the next scan. */
  requestClear: (clearInput: () => void) => void;
}

/**
 * A native input drops a `clear()` that arrives after the next scan has begun, and does not report it.
 * The reader infers from the first change after a submission whether the submitted text is still there.
 */
export function createWedgeReader(): WedgeReader {
  let observedText = '';
  let submittedText = '';
  let clearRequestedAt: number | null = null;
  let firstChange: {text: string; time: number} | null = null;

  function includesPreviousScan(text: string): boolean {
    if (!firstChange) {
      // A second Enter, as from a scanner that sends CR and LF.
      return text === observedText && text === submittedText;
    }
    const addedText = firstChange.text.slice(submittedText.length);
    if (addedText === '' || !text.startsWith(submittedText)) {
      return false;
    }
    const isKeystrokeScan = firstChange.text !== text;
    if (clearRequestedAt === null || isKeystrokeScan) {
      return true;
    }
    // A scan in one piece either arrived before the clear, or is a longer code, such as M-12 after M-1.
    return (
      firstChange.time - clearRequestedAt < CLEAR_DURATION_MS &&
      WHOLE_CODE_PATTERN.test(addedText)
    );
  }

  return {
    observeText(text) {
      observedText = text;
      firstChange ??= {text, time: Date.now()};
    },
    readCode(text) {
      const code = includesPreviousScan(text)
        ? text.slice(submittedText.length)
        : text;
      submittedText = text;
      clearRequestedAt = null;
      firstChange = null;
      return code.trim();
    },
    requestClear(clearInput) {
      if (!firstChange) {
        clearRequestedAt = Date.now();
        clearInput();
      }
    },
  };
}
