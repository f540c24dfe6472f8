interface WedgeReader {
  observeText: (text: string) => void;
  /** Returns the part of the submitted `text` that belongs to the latest scan. */
  readCode: (text: string) => string;
}

/**
 * Android ignores `clear()` once the next scan's keystrokes have arrived, which leaves the previous
 * code in the input. The first change after a submission tells whether that happened.
 */
export function createWedgeReader(): WedgeReader {
  let submittedText: string | null = null;
  let staleText = '';
  return {
    observeText(text) {
      if (text.slice(0, -1) === submittedText) {
        staleText = submittedText;
      }
      submittedText = null;
    },
    readCode(text) {
      const code = text.startsWith(staleText)
        ? text.slice(staleText.length)
        : text;
      submittedText = text;
      staleText = '';
      return code.trim();
    },
  };
}
