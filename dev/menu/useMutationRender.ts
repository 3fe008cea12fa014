import { useReducer } from 'react';

/** The stand-ins are mutable objects. The returned function changes one and renders again. */
export function useMutationRender(): (mutate: () => void) => void {
  const [, renderAgain] = useReducer((renderCount: number) => renderCount + 1, 0);
  return (mutate) => {
    mutate();
    renderAgain();
  };
}
