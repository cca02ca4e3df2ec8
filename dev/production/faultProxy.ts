import {once} from 'node:events';
import net, {type AddressInfo, type Socket} from 'node:net';

const POSTGRES_PORT = 5432;

interface Connection {
  client: Socket;
  upstream: Socket;
  /** Once set it stays set, as when a firewall has lost the connection's state. */
  isBlackHoled: boolean;
  remainingByteCount: number;
}

/** A loopback TCP proxy to `targetUrl` that injects network faults on demand. */
export class FaultProxy {
  /** The number of connections that were cut in place of forwarding their data. */
  dropCount = 0;
  private mode: 'forward' | 'blackHole' | 'dropResponses' = 'forward';
  private port = 0;
  private readonly connections = new Set<Connection>();
  private readonly listener = net.createServer({noDelay: true}, client => this.forward(client));

  /** `getByteLimit` gives the number of bytes after which a new connection is cut. */
  constructor(
    public targetUrl: string,
    private readonly getByteLimit = (): number => Infinity,
  ) {}

  /** `targetUrl` with the proxy's address. */
  getUrl(): string {
    const url = new URL(this.targetUrl);
    url.host = `127.0.0.1:${this.port}`;
    return url.href;
  }

  /** Starts to forward new connections, for the first time or after a fault. */
  async start(): Promise<this> {
    this.mode = 'forward';
    if (!this.listener.listening) {
      await once(this.listener.listen(this.port, '127.0.0.1'), 'listening');
      this.port = (this.listener.address() as AddressInfo).port;
    }
    return this;
  }

  /** Cuts the open connections and refuses new ones. */
  stop(): void {
    this.listener.close();
    this.cutConnections();
  }

  cutConnections(): void {
    this.connections.forEach(connection => this.closeConnection(connection));
  }

  /** Discards the data of open and new connections, and tells neither side. */
  blackHoleConnections(): void {
    this.mode = 'blackHole';
    for (const connection of this.connections) {
      connection.isBlackHoled = true;
    }
  }

  /** Delivers each request, and cuts its connection in place of the response. */
  dropResponses(): void {
    this.mode = 'dropResponses';
  }

  private closeConnection(connection: Connection): void {
    connection.client.destroy();
    connection.upstream.destroy();
    this.connections.delete(connection);
  }

  private forward(client: Socket): void {
    const {hostname, port} = new URL(this.targetUrl);
    const upstream = net.connect({
      host: hostname,
      port: Number(port || POSTGRES_PORT),
      noDelay: true,
    });
    const connection = {
      client,
      upstream,
      isBlackHoled: this.mode === 'blackHole',
      remainingByteCount: this.getByteLimit(),
    };
    this.connections.add(connection);
    this.copyData(connection, client, upstream);
    this.copyData(connection, upstream, client);
  }

  private copyData(connection: Connection, source: Socket, destination: Socket): void {
    source.on('data', chunk => {
      connection.remainingByteCount -= chunk.length;
      const isDroppedResponse = this.mode === 'dropResponses' && source === connection.upstream;
      if (isDroppedResponse || connection.remainingByteCount < 0) {
        this.dropCount += 1;
        this.closeConnection(connection);
      } else if (!connection.isBlackHoled) {
        destination.write(chunk);
      }
    });
    // "close" follows each error.
    source.on('error', () => {});
    source.on('close', () => {
      if (!connection.isBlackHoled) {
        this.closeConnection(connection);
      }
    });
  }
}
