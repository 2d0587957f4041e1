import {once} from 'node:events';
import net, {type AddressInfo} from 'node:net';
import pg from 'pg';

/** A loopback proxy to PostgreSQL that can inject a fault before a statement arrives or before its reply returns. */
export class DatabaseProxy {
  /** Statements and replies seen so far. */
  messageCount = 0;
  private fault: {messageNumber: number; onFault: () => void} | null = null;
  private readonly sockets = new Set<net.Socket>();
  private readonly server = net.createServer({noDelay: true}, socket =>
    this.handleConnection(socket),
  );

  constructor(private readonly databaseUrl: string) {}

  get hasPendingFault() {
    return this.fault !== null;
  }

  /** Returns the URL of the database through this proxy. */
  async listen(): Promise<string> {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    const {port} = this.server.address() as AddressInfo;
    const [base, query] = this.databaseUrl.split('?');
    const parameters = new URLSearchParams(query);
    parameters.set('host', '127.0.0.1');
    parameters.set('port', String(port));
    return `${base}?${parameters}`;
  }

  close() {
    this.cutConnections();
    this.server.close();
  }

  /** After forwarding `messageOffset` more messages, calls `onFault` and cuts every connection in place of the next one. */
  scheduleFault(messageOffset: number, onFault: () => void) {
    this.fault = {
      messageNumber: this.messageCount + messageOffset + 1,
      onFault,
    };
  }

  private cutConnections() {
    this.sockets.forEach(socket => socket.destroy());
    this.sockets.clear();
  }

  private handleConnection(socket: net.Socket) {
    const {host, port} = new pg.Client(this.databaseUrl);
    const upstream = host.startsWith('/')
      ? net.connect(`${host}/.s.PGSQL.${port}`)
      : net.connect({host, port, noDelay: true});
    this.forwardMessages(socket, upstream);
    this.forwardMessages(upstream, socket);
  }

  private forwardMessages(source: net.Socket, target: net.Socket) {
    this.sockets.add(source);
    source.on('error', () => target.destroy());
    source.on('close', () => target.end());
    source.on('data', message => {
      this.messageCount += 1;
      if (this.messageCount === this.fault?.messageNumber) {
        this.fault.onFault();
        this.fault = null;
        this.cutConnections();
      } else {
        target.write(message);
      }
    });
  }
}
