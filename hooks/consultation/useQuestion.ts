import { useState } from 'react';
import type { CallFailure } from '../../services/callFailure';
import { useAsking } from './useConversation';

/** The question being typed. One that fails or is stopped comes back, ahead of any newer typing. */
export function useQuestion() {
  const { arriving, ask, stop } = useAsking();
  const [text, setText] = useState('');
  const [failure, setFailure] = useState<string>();

  function put(question: string) {
    setFailure(undefined);
    ask(question).catch(({ code, reason }: CallFailure) => {
      setText(typed => `${question}\n${typed}`.trim());
      if (code !== 'cancelled') setFailure(reason);
    });
  }

  function submit() {
    setText('');
    put(text.trim());
  }

  return { text, setText, failure, arriving, put, submit, stop };
}

export type Question = ReturnType<typeof useQuestion>;
