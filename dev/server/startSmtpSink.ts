import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import {text} from 'node:stream/consumers';
import {SMTPServer} from 'smtp-server';

export interface SmtpSink {
  url: string;
  close(): Promise<void>;
}

/** Starts a loopback SMTP server that hands each raw message to `onMessage` and delivers nothing. */
export async function startSmtpSink(
  onMessage: (message: string) => unknown,
  port: number = 0,
): Promise<SmtpSink> {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, _session, callback) {
      text(stream)
        .then(onMessage)
        .then(() => callback(), callback);
    },
  });
  smtpServer.on('error', error => console.error(`SMTP sink: ${error.message}`));
  const listener = smtpServer.listen(port, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    close: () => new Promise(resolve => smtpServer.close(resolve)),
  };
}
