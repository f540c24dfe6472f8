export interface TcpAddress {
  host: string;
  port: number;
}

export interface TcpConnection {
  /** Buffers `text`, without confirmation that it arrives. It does nothing once the connection has closed. */
  writeText(text: string): void;
  close(): void;
}

export interface TcpClient {
  /** Rejects when no connection to `address` on the local network opens within a few seconds. */
  connect(
    address: TcpAddress,
    onText: (text: string) => void,
  ): Promise<TcpConnection>;
}
