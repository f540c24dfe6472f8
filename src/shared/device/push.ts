import type {ChangeMessage} from '@tramo/domain';

/** `connected` follows every connection, before which changes may have been missed. `disconnected` follows every lost or failed one. */
export type PushMessage =
  | ChangeMessage
  | {type: 'connected'}
  | {type: 'disconnected'}
  | {type: 'token_rejected'};

export interface PushGateway {
  /** Receives the messages of the access token's user until the returned function is called. */
  register(token: string): () => void;
  /** Returns a function that removes `handler`. */
  onMessage(handler: (message: PushMessage) => void): () => void;
}

export interface LocalAlert {
  title: string;
  body: string;
  /** The name under which Android lists this kind of alert in its settings. */
  channelName: string;
}

export interface LocalAlerts {
  requestPermission(): Promise<void>;
  showAlert(alert: LocalAlert): Promise<void>;
  /** Returns a function that removes `handler`. */
  onPress(handler: () => void): () => void;
}
