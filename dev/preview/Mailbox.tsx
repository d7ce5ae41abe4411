import axios from 'axios';
import { useEffect, useState } from 'react';

type Mail = Record<'to' | 'subject' | 'text', string>;

const CODE_LINE = /^(\d+)$/m;

const withCodeMarked = (text: string) =>
  text.split(CODE_LINE).map((part, place) => (place % 2 ? <code key={place}>{part}</code> : part));

/** Stands for everyone's inbox. */
export function Mailbox() {
  const [mail, setMail] = useState<Mail[]>([]);

  useEffect(() => {
    const read = async () => setMail((await axios.get<Mail[]>('/__dev/mail')).data.reverse());
    const timer = setInterval(() => void read(), 1000);
    return () => clearInterval(timer);
  }, []);

  return (
    <section>
      <h2>Mail sent</h2>
      <p>Codes for sign-up, password resets and invitations arrive here, newest first.</p>
      {mail.map(({ to, subject, text }, place) => (
        <article key={mail.length - place}>
          <strong>{subject}</strong>
          <small>To {to}</small>
          <p>{withCodeMarked(text)}</p>
        </article>
      ))}
    </section>
  );
}
