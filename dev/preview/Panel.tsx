import axios from 'axios';
import { useEffect, useState } from 'react';
import { TEST_PASSWORD, testLogins } from '../stand-in/test-logins';
import { Tray } from './Tray';

const reviewKinds = {
  praise: 'Praise',
  mixed: 'Mixed',
  complaint: 'Complaint',
  rating: 'Rating only',
};

export function Panel() {
  const [mail, setMail] = useState<Record<'to' | 'subject' | 'text', string>[]>([]);
  const [added, setAdded] = useState(0);

  useEffect(() => {
    const read = async () => setMail((await axios.get<typeof mail>('/__dev/mail')).data.reverse());
    const timer = setInterval(() => void read(), 1500);
    return () => clearInterval(timer);
  }, []);

  const addReview = (kind: string) =>
    axios.post('/__dev/demo/review', { kind }).then(() => setAdded(count => count + 1));

  return (
    <>
      <h1>Shopbell preview</h1>
      <p>
        The app and the server are real. Google and the AI are stand-ins, so nothing is published.
      </p>

      <h2>Test logins</h2>
      {Object.values(testLogins).map(({ email, who }) => (
        <p key={email}>
          <code>{email}</code> {who}
        </p>
      ))}
      <p>
        Password: <code>{TEST_PASSWORD}</code>
      </p>

      <h2>Add a review</h2>
      {Object.entries(reviewKinds).map(([kind, label]) => (
        <button key={kind} onClick={() => void addReview(kind)}>
          {label}
        </button>
      ))}
      {added > 0 && <p role="status">{added} added to every linked shop.</p>}

      <Tray />

      <h2>Mail sent</h2>
      {mail.length === 0 && <p>None yet. Sign-up and reset codes appear here.</p>}
      {mail.map(({ to, subject, text }, place) => (
        <article key={mail.length - place}>
          <strong>{subject}</strong> to {to}
          <p>{text}</p>
        </article>
      ))}
    </>
  );
}
