import {EventEmitter} from 'node:events';

/** The part of a socket.io-client socket that the app uses. */
class FakeSocket extends EventEmitter {
  connected = false;
  auth = {};

  constructor(server) {
    super();
    this.server = server;
  }

  connect() {
    this.server.handshakes.push(this.auth);
  }

  disconnect() {
    if (this.connected) {
      this.connected = false;
      this.emit('disconnect');
    }
  }

  timeout(timeoutMs) {
    const emitWithAck = (_eventName, input) =>
      new Promise((resolve, reject) => {
        this.server.sentMessages.push(input);
        setTimeout(() => reject(new Error('operation has timed out')), timeoutMs);
        const acknowledgement = this.server.acknowledgeMessage(input);
        if (acknowledgement) {
          resolve(acknowledgement);
        }
      });
    return {emitWithAck};
  }
}

/** Stands in for the Socket.IO server in Jest. A handshake waits until the test answers it. */
export class FakeSocketServer {
  /** The `auth` of each connection attempt. */
  handshakes = [];
  /** The payload of each `message:send`. */
  sentMessages = [];
  /** Returns the acknowledgement of a `message:send`, or undefined to lose it. */
  acknowledgeMessage = () => undefined;

  createSocket = () => {
    this.socket = new FakeSocket(this);
    return this.socket;
  };

  acceptHandshake() {
    this.socket.connected = true;
    this.socket.emit('connect');
  }

  /** Without `code`, the attempt fails as a network error. */
  failHandshake(code) {
    this.socket.emit('connect_error', Object.assign(new Error(code), {data: code && {code}}));
  }

  dropConnection() {
    this.socket.disconnect();
  }

  emitEvent(eventName, ...payload) {
    this.socket.emit(eventName, ...payload);
  }
}
