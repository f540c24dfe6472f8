export interface TcpAddress {
  host: string;
  port: number;
}

export interface TcpConnection {
  /** Resolves when the system has buffered `text`, which does not prove that it arrived. */
  writeText(text: string): Promise<void>;
  close(): void;
}

export interface TcpClient {
  /** Rejects when no connection to `address` on the local network opens within a few seconds. */
  connect(
    address: TcpAddress,
    onText: (text: string) => void,
  ): Promise<TcpConnection>;
}
