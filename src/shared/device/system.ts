export interface Connectivity {
  /** Reports the current state and each change. Returns a function that unsubscribes. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}

export type SoundName = 'accepted' | 'repeated' | 'rejected';

export interface SoundPlayer {
  playSound(name: SoundName): void;
  /** Vibrates with the pattern that accompanies the sound. */
  playVibration(name: SoundName): void;
}

export interface Links {
  /** Rejects when no installed app handles `url`. */
  openUrl(url: string): Promise<void>;
}

export interface KeepAwake {
  /** Keeps the screen on until the returned function is called. */
  acquireLock(tag: string): () => void;
}

export interface CrashReporter {
  /** Records an error from which the app recovered. It neither throws nor waits for the network. */
  reportError(error: unknown): void;
}

export interface BackgroundTask {
  /** The system chooses when a scheduled task runs. The schedule persists across a restart of the app. */
  setIsScheduled(isScheduled: boolean): Promise<void>;
}
