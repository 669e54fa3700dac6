import { create } from 'zustand';
import type { ButtonKind } from '../Button';

export interface Question<T extends string> {
  title: string;
  message?: string;
  answers: readonly { value: T; label: string; kind?: ButtonKind }[];
  /** The button that gives no answer. "Cancel" unless given. */
  dismissLabel?: string;
}

interface OpenQuestion extends Question<string> {
  settle(answer: string | null): void;
}

/** Questions wait their turn: the dialog shows the first. */
export const useQuestions = create<readonly OpenQuestion[]>(() => []);

/** Shows the dialog. Resolves with the answer's value, or null when dismissed. */
export function ask<const T extends string>(
  question: Question<T>,
): Promise<T | null> {
  return new Promise((resolve) => {
    const open: OpenQuestion = {
      ...question,
      settle(answer: T | null): void {
        useQuestions.setState(
          (all) => all.filter((other) => other !== open),
          true,
        );
        resolve(answer);
      },
    };
    useQuestions.setState((all) => [...all, open], true);
  });
}
