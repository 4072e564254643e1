import { createContext, useContext, useEffect, useState, type ReactNode, type RefObject } from 'react';
import type { TextInput } from 'react-native';

const FocusGroupContext = createContext<Set<TextInput> | null>(null);

/** The text inputs among which the Return key moves the focus. */
export function FocusGroup({ children }: { children: ReactNode }): ReactNode {
  const [inputs] = useState(() => new Set<TextInput>());
  return <FocusGroupContext value={inputs}>{children}</FocusGroupContext>;
}

/**
 * Adds `inputRef` to the enclosing `FocusGroup` while `isEditable`. The returned function focuses
 * the next input, or closes the keyboard after the last one.
 */
export function useFocusGroup(
  inputRef: RefObject<TextInput | null>,
  isEditable: boolean,
): () => Promise<void> {
  const inputs = useContext(FocusGroupContext);

  useEffect(() => {
    const input = inputRef.current;
    if (!input || !inputs || !isEditable) {
      return undefined;
    }
    inputs.add(input);
    return () => {
      inputs.delete(input);
    };
  }, [inputRef, inputs, isEditable]);

  return async () => {
    const sortedInputs = await sortByPosition([...(inputs ?? [])]);
    const nextInput = sortedInputs[sortedInputs.findIndex((input) => input === inputRef.current) + 1];
    if (nextInput) {
      nextInput.focus();
    } else {
      inputRef.current?.blur();
    }
  };
}

// Mount order differs from reading order when a form shows a field conditionally.
async function sortByPosition(inputs: TextInput[]): Promise<TextInput[]> {
  const positions = await Promise.all(inputs.map(measureInput));
  return positions
    .sort((first, second) => first.top - second.top || first.left - second.left)
    .map(({ input }) => input);
}

function measureInput(input: TextInput): Promise<{ input: TextInput; left: number; top: number }> {
  return new Promise((resolve) => input.measureInWindow((left, top) => resolve({ input, left, top })));
}
