import {useState} from 'react';

export interface OpenQuestion<About, Answer> {
  about: About;
  answer: (answer: Answer) => void;
}

/** Lets a flow wait for the seller: `ask` opens the question, and settles with its answer. */
export function useQuestion<About, Answer>(): [
  OpenQuestion<About, Answer> | null,
  (about: About) => Promise<Answer>,
] {
  const [question, setQuestion] = useState<OpenQuestion<About, Answer> | null>(
    null,
  );

  function ask(about: About): Promise<Answer> {
    return new Promise(resolve =>
      setQuestion({
        about,
        answer(answer) {
          setQuestion(null);
          resolve(answer);
        },
      }),
    );
  }

  return [question, ask];
}
