import { createSignal } from './signal';

export const currentQuestion = createSignal(null);

/** Asks `{ title, message, confirmLabel, cancelLabel, destructive }`, and resolves to the answer. */
export function confirm(question) {
  currentQuestion.get()?.answer(false);
  return new Promise((resolve) => {
    const answer = (agreed) => {
      currentQuestion.set(null);
      resolve(agreed);
    };
    currentQuestion.set({ ...question, answer });
  });
}
