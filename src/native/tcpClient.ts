import TcpSocket from 'react-native-tcp-socket';
import type {TcpClient} from '@/shared/device/tcp';

const CONNECT_TIMEOUT_MS = 4000;

function writeText(socket: TcpSocket.Socket, text: string): Promise<void> {
  return new Promise((resolve, reject) => {
    socket.write(text, 'utf8', error => (error ? reject(error) : resolve()));
  });
}

export const tcpClient: TcpClient = {
  connect: (address, onText) =>
    new Promise((resolve, reject) => {
      const socket = TcpSocket.createConnection(
        // Android prefers mobile data when the Wi-Fi has no internet access. iOS ignores `interface`.
        {...address, interface: 'wifi', connectTimeout: CONNECT_TIMEOUT_MS},
        () =>
          resolve({
            writeText: text => writeText(socket, text),
            close: () => socket.destroy(),
          }),
      );
      socket.on('data', data => onText(String(data)));
      socket.on('error', reject);
      // After the peer disconnects, a write would otherwise reach Android's native code and crash there.
      socket.on('end', () => socket.destroy());
      socket.on('close', () => socket.destroy());
    }),
};
