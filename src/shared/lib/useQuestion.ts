import {useCallback, useRef, useState} from 'react';

export interface OpenQuestion<About, Answer> {
  about: About;
  answer: (answer: Answer) => void;
}

/**
 * Lets a flow wait for the seller: `ask` opens the question, and settles with its
 * answer. A question that another one replaces gets `unanswered`.
 */
export function useQuestion<About, Answer>(
  unanswered: Answer,
): [OpenQuestion<About, Answer> | null, (about: About) => Promise<Answer>] {
  const [question, setQuestion] = useState<OpenQuestion<About, Answer> | null>(
    null,
  );
  const settleLast = useRef<(answer: Answer) => void>(null);

  const ask = useCallback(
    (about: About) =>
      new Promise<Answer>(settle => {
        settleLast.current?.(unanswered);
        settleLast.current = settle;
        setQuestion({
          about,
          answer(answer) {
            setQuestion(null);
            settle(answer);
          },
        });
      }),
    [unanswered],
  );

  return [question, ask];
}
