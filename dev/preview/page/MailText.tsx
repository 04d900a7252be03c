import type { MouseEvent } from 'react';
import kit from '../kit/kit.module.css';
import { signalPhone } from '../phone/signals';

const LINK = /((?:https?|mitaine):\/\/\S+)/;
/** The server's pages that, on a phone, lead straight into the app. */
const PAGES_OF_THE_APP = /^https?:\/\/[^/]+\/(?=invite\/)/;

function openInPhoneIfItsOwn(event: MouseEvent<HTMLAnchorElement>) {
  const link = event.currentTarget.href.replace(PAGES_OF_THE_APP, 'mitaine://');
  if (!link.startsWith('mitaine://')) return;
  event.preventDefault();
  signalPhone('link', link);
}

export function MailText({ text }: { text: string }) {
  return (
    <p className={kit.quote}>
      {text
        .trim()
        .split(LINK)
        .map((part, index) =>
          LINK.test(part) ? (
            <a
              key={index}
              href={part}
              target="_blank"
              rel="noreferrer"
              onClick={openInPhoneIfItsOwn}
            >
              {part}
            </a>
          ) : (
            part
          ),
        )}
    </p>
  );
}
