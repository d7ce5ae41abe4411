import { focusManager } from '@tanstack/react-query';
import axios from 'axios';
import { useState } from 'react';

const kinds = {
  praise: 'Praise',
  mixed: 'Mixed',
  complaint: 'Complaint',
  rating: 'Rating only',
};

/** Stands for a customer who writes a review on Google. */
export function Arrivals() {
  const [status, setStatus] = useState('It reaches every linked shop, with a draft reply.');

  async function add(kind: string) {
    setStatus('On its way…');
    const { data } = await axios.post<{ author: string }>('/__dev/demo/review', { kind });
    setStatus(`A review by ${data.author} is in Reviews.`);
    // At night no notification tells the app, so it reads again as if just opened.
    focusManager.onFocus();
  }

  return (
    <section>
      <h2>Add a review</h2>
      <p aria-live="polite">{status}</p>
      {Object.entries(kinds).map(([kind, label]) => (
        <button key={kind} onClick={() => void add(kind)}>
          {label}
        </button>
      ))}
    </section>
  );
}
