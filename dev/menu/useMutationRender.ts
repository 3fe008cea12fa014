import { useReducer } from 'react';

/** The stand-ins are mutable. The returned function runs `mutation`, then re-renders. */
export function useMutationRender(): (mutation: () => void) => void {
  const [, forceRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  return (mutation) => {
    mutation();
    forceRender();
  };
}
