import { useState } from 'react';

import type { Prompt } from '@/components/map/prompts';

/** `dismissed` is a swipe, a backdrop tap or Android's back button. */
type PromptAnswer = 'accepted' | 'declined' | 'dismissed';

export type ShowPrompt = (prompt: Prompt) => Promise<PromptAnswer>;

export interface OpenPrompt extends Prompt {
  onAnswer(answer: PromptAnswer): void;
}

/** Lets a flow await the answer to a sheet. Pass the first element to `PromptSheet`. */
export function usePrompt(): [OpenPrompt | null, ShowPrompt] {
  const [openPrompt, setOpenPrompt] = useState<OpenPrompt | null>(null);

  function showPrompt(prompt: Prompt): Promise<PromptAnswer> {
    return new Promise((resolve) => {
      setOpenPrompt({
        ...prompt,
        onAnswer(answer) {
          setOpenPrompt(null);
          resolve(answer);
        },
      });
    });
  }

  return [openPrompt, showPrompt];
}
