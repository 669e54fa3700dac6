import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useStore } from 'zustand';
import type { Draft } from '../domain/Draft';
import { leave } from '../domain/leave';
import { useLeaveQuestions } from '../hooks/useLeaveQuestions';

/**
 * Holds every way out until the draft is settled: the Back button, Android's
 * and the browser's, the iOS swipe, and another note chosen on a tablet.
 */
export function LeaveGuard({ draft }: { draft: Draft }): null {
  const navigation = useNavigation();
  const questions = useLeaveQuestions(draft);
  const settled = useStore(draft.state, (state) => state.settled);
  const isLeaving = useRef(false);

  usePreventRemove(!settled, async ({ data }) => {
    if (isLeaving.current) return;
    isLeaving.current = true;
    const mayLeave = await leave(draft, questions);
    isLeaving.current = false;
    if (mayLeave) navigation.dispatch(data.action);
  });

  return null;
}
