export interface OutgoingMail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export abstract class Mailer {
  /** Rejects if the mail is worth trying again. */
  abstract send(mail: OutgoingMail): Promise<void>;
}
