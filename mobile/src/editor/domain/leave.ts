import type { Draft } from './Draft';

/** Each resolves with null when the writer chooses to stay. */
export interface LeaveQuestions {
  unsaved(): Promise<'save' | 'discard' | null>;
  failed(error: unknown): Promise<'save' | 'discard' | null>;
}

/** Resolves with whether the editor may close. Unsaved text goes only by the writer's word. */
export async function leave(
  draft: Draft,
  ask: LeaveQuestions,
): Promise<boolean> {
  await draft.idle();
  let answer =
    draft.hasChanges && !draft.autoSaves ? await ask.unsaved() : 'save';
  // The writer can go on typing while a save is under way.
  while (answer === 'save' && draft.hasChanges) {
    if (!(await draft.save())) {
      answer = await ask.failed(draft.state.getState().failure?.error);
    }
  }
  if (answer === null) return false;
  if (answer === 'discard') draft.discard();
  await draft.tidy();
  return true;
}
