import TcpSocket from 'react-native-tcp-socket';
import type {TcpClient} from '@/shared/device/tcp';

const CONNECT_TIMEOUT_MS = 4000;

export const tcpClient: TcpClient = {
  connect: (address, onText) =>
    new Promise((resolve, reject) => {
      const socket = TcpSocket.createConnection(
        // Android prefers mobile data when the Wi-Fi has no internet access. iOS ignores `interface`.
        {...address, interface: 'wifi', connectTimeout: CONNECT_TIMEOUT_MS},
        () =>
          resolve({
            writeText(text) {
              // On Android, a write to a closed socket throws in native code.
              if (!socket.destroyed) {
                socket.write(text);
              }
            },
            close: () => socket.destroy(),
          }),
      );
      socket.on('data', data => onText(String(data)));
      socket.on('error', reject);
      // The library sets `destroyed` after an error, but not when the peer disconnects.
      socket.on('end', () => socket.destroy());
      socket.on('close', () => socket.destroy());
    }),
};
