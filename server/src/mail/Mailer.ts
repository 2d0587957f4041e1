export interface MailMessage {
  to: string;
  replyTo?: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Rejects unless the mail server accepts the message. */
  sendMail(message: MailMessage): Promise<void>;
}
